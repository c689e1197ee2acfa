import TabScreen from "../navigation/TabScreen";

export default function LogbookSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
