import { useNavigation } from "@react-navigation/native";

import Banner from "@/src/components/Banner";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { getGracePeriodEnd } from "@/src/lib/entitlementPolicy";
import { formatCount } from "@/src/lib/text";
import { countReadOnlyVessels, hasVesselSlot } from "@/src/lib/vesselLimit";

/** The banners that say why Plans opened and what the user can do about the vessel limit. */
export default function PlanNotices({ usage, isAddingVessel }) {
  const navigation = useNavigation();
  const formatInstant = useInstantFormatter();
  const readOnlyCount = countReadOnlyVessels(usage);
  return (
    <>
      {isAddingVessel ? <VesselSlotBanner usage={usage} /> : null}
      {usage.missingSince ? (
        <Banner
          tone="warning"
          icon="time-outline"
          title="The store no longer lists this plan."
          message={`It keeps working until at least ${formatInstant(getGracePeriodEnd(usage.missingSince))}. Nothing is deleted when it ends.`}
        />
      ) : null}
      {readOnlyCount > 0 ? (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title={`${formatCount(readOnlyCount, "vessel is", "vessels are")} read-only.`}
          message="Nothing has been deleted. Take a larger plan, or pick which to keep editing."
          action={{
            label: "Choose vessels",
            onPress: () => navigation.navigate("WritableVessels"),
          }}
        />
      ) : null}
    </>
  );
}

function VesselSlotBanner({ usage }) {
  if (hasVesselSlot(usage)) {
    return <Banner tone="success" message="Your plan now has room for another vessel." />;
  }
  return (
    <Banner
      icon="boat-outline"
      title="Vessel limit reached."
      message={`Your plan covers ${formatCount(usage.vesselLimit, "vessel")}. Choose a larger plan to add another.`}
    />
  );
}
