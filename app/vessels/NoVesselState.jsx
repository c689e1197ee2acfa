import { useNavigation } from "@react-navigation/native";

import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";

import { useAddVessel } from "./useAddVessel";

/** The empty state of a screen that needs a vessel. `message` says what the vessel is needed for. */
export default function NoVesselState({ message }) {
  const navigation = useNavigation();
  const addVessel = useAddVessel();
  return (
    <ScrollingEmptyState
      icon="boat-outline"
      title="Start with your vessel"
      message={message}
      action={{ label: "Add your vessel", onPress: addVessel }}
      secondaryAction={{
        label: "Restore or import",
        onPress: () => navigation.navigate("Restore"),
      }}
    />
  );
}
