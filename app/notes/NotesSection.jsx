import TabScreen from "../navigation/TabScreen";

export default function NotesSection({ tabProps }) {
  return <TabScreen {...tabProps} />;
}
