import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { findTierProductId } from "@/src/lib/storeProducts";

import { RENEWAL_TERMS, STORE_NAME } from "./legalTexts";
import StoreActionRow from "./StoreActionRow";
import { StoreErrorBanner } from "./StoreBanners";
import { useStoreActions } from "./useStoreActions";

export default function PlanLinks({ vesselLimit }) {
  const navigation = useNavigation();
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
        <ListRow
          icon="document-text-outline"
          title="Terms of use"
          onPress={() => navigation.navigate("Terms")}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => navigation.navigate("Privacy")}
        />
      </RowGroup>
      <AppText variant="secondary">{RENEWAL_TERMS}</AppText>
    </>
  );
}
