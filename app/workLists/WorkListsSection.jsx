import TabScreen from "../navigation/TabScreen";

export default function WorkListsSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
