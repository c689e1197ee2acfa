import TabScreen from "../navigation/TabScreen";

export default function MeScreen() {
  return <TabScreen title="Me" />;
}
