import { useNavigation } from "@react-navigation/native";

import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";

/** The tank list replaces this screen, because it can open a second copy of it. */
export default function NoTanksState({ title, message }) {
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState
      icon="water-outline"
      title={title}
      message={message}
      action={{ label: "Set up tanks", onPress: () => navigation.replace("TankList") }}
    />
  );
}
