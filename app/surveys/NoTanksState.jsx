import { useNavigation } from "@react-navigation/native";

import EmptyState from "@/src/components/EmptyState";

/** The tank list replaces this screen, because it can open a second copy of it. */
export default function NoTanksState({ title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="water-outline"
      title={title}
      message={message}
      action={{ label: "Set up tanks", onPress: () => navigation.replace("TankList") }}
    />
  );
}
