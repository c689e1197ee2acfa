import AppText from "@/src/components/AppText";
import RowGroup from "@/src/components/RowGroup";
import { findTierProductId } from "@/src/lib/storeProducts";

import LegalLinks from "./LegalLinks";
import { RENEWAL_TERMS, STORE_NAME } from "./legalTexts";
import StoreActionRow from "./StoreActionRow";
import { StoreErrorBanner } from "./StoreBanners";
import { useStoreActions } from "./useStoreActions";

export default function PlanLinks({ vesselLimit }) {
  const { startRestore, openSubscriptionSettings, error } = useStoreActions();
  const productId = findTierProductId(vesselLimit);
  return (
    <>
      <StoreErrorBanner error={error} />
      <RowGroup>
        <StoreActionRow
          icon="refresh-outline"
          title="Restore purchases"
          subtitle="After a new phone or a reinstall"
          onPress={startRestore}
        />
        {productId ? (
          <StoreActionRow
            icon="open-outline"
            title="Manage subscription"
            subtitle={`Opens your ${STORE_NAME} account`}
            onPress={() => openSubscriptionSettings(productId)}
          />
        ) : null}
      </RowGroup>
      <LegalLinks />
      <AppText variant="secondary">{RENEWAL_TERMS}</AppText>
    </>
  );
}
