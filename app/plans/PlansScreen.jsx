import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import GroupCaption from "@/src/components/GroupCaption";
import QueryScreen from "@/src/components/QueryScreen";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";
import { usePlanUsage, useStoreCatalog } from "@/src/hooks/useEntitlement";
import { hasVesselSlot } from "@/src/lib/vesselLimit";

import OrbPurchase from "./OrbPurchase";
import PlanLinks from "./PlanLinks";
import PlanNotices from "./PlanNotices";
import PlanSummary from "./PlanSummary";
import { StoreErrorBanner } from "./StoreBanners";
import SubscribeFooter from "./SubscribeFooter";
import TierList from "./TierList";
import { isCurrentTier, suggestTier } from "./tierSelection";

/**
 * Route params: `{ reason: "vesselLimit" }` when the limit stopped the user from adding a vessel,
 * with `isImport` when the previous screen holds that vessel's file.
 */
export default function PlansScreen({ route }) {
  const usageQuery = usePlanUsage();
  const { reason, isImport } = route.params ?? {};
  return (
    <QueryScreen query={usageQuery} title="Plans">
      {(usage) => (
        <Plans usage={usage} isAddingVessel={reason === "vesselLimit"} isImport={isImport} />
      )}
    </QueryScreen>
  );
}

function Plans({ usage, isAddingVessel, isImport }) {
  const catalog = useStoreCatalog();
  const [pickedTier, setPickedTier] = useState(null);
  const tier = pickedTier ?? suggestTier(usage, { isAddingVessel });
  const footer =
    isAddingVessel && hasVesselSlot(usage) && isCurrentTier(tier, usage) ? (
      <ContinueButton isImport={isImport} />
    ) : (
      <SubscribeFooter tier={tier} usage={usage} catalog={catalog} />
    );

  return (
    <StackScreen title="Plans" footer={footer}>
      <ScrollBody>
        <PlanNotices usage={usage} isAddingVessel={isAddingVessel} />
        <PlanSummary usage={usage} />
        <StoreErrorBanner error={catalog.error} onRetry={catalog.reloadCatalog} />
        <GroupCaption title="Subscriptions" />
        <TierList usage={usage} catalog={catalog} selectedTier={tier} onSelect={setPickedTier} />
        <AppText variant="secondary">
          Plans differ only in the number of vessels. They work with no signal, and nothing is
          deleted if one ends.
        </AppText>
        <GroupCaption title="One-time purchase" />
        <OrbPurchase isSecondary />
        <GroupCaption title="Billing and terms" />
        <PlanLinks vesselLimit={usage.vesselLimit} />
      </ScrollBody>
    </StackScreen>
  );
}

function ContinueButton({ isImport }) {
  const navigation = useNavigation();
  if (isImport) return <Button label="Continue the import" onPress={navigation.goBack} />;
  return <Button label="Add vessel" icon="add" onPress={() => navigation.replace("VesselForm")} />;
}
