import { useNavigation } from "@react-navigation/native";

import { useActiveVessel } from "@/src/hooks/useVessels";

import Banner from "./Banner";

/** Renders nothing while the active vessel is writable. */
export default function ReadOnlyBanner() {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  if (!vessel?.isReadOnly) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title="Read-only."
      message="This vessel is beyond your plan's limit. Nothing has been deleted."
      action={{ label: "See plans", onPress: () => navigation.navigate("Plans") }}
    />
  );
}
