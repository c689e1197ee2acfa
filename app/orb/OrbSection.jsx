import TabScreen from "../navigation/TabScreen";

export default function OrbSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
