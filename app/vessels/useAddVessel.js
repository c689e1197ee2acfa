import { useNavigation } from "@react-navigation/native";

import { useVesselSlotCheck } from "@/src/hooks/useVessels";

/** Returns `addVessel()`, which opens the vessel form, or Plans when the vessel limit is reached. */
export function useAddVessel() {
  const navigation = useNavigation();
  const canAddVessel = useVesselSlotCheck();

  return async function addVessel() {
    if (await canAddVessel()) navigation.navigate("VesselForm");
    else navigation.navigate("Plans", { reason: "vesselLimit" });
  };
}
