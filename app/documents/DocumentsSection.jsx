import TabScreen from "../navigation/TabScreen";

export default function DocumentsSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
