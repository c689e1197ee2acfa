import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Stack from "@/src/components/Stack";
import { formatBillingPeriod, isDowngrade, TIERS } from "@/src/lib/storeProducts";
import { formatVesselLimit } from "@/src/lib/vesselLimit";

import { PendingPaymentBanner, StoreErrorBanner } from "./StoreBanners";
import { isCurrentTier, isSubscribed } from "./tierSelection";
import { useStoreActions } from "./useStoreActions";

/** The buy button for `tier`, with its billed price and the last attempt's result beside it. */
export default function SubscribeFooter({ tier, usage, catalog }) {
  const { startPurchase, error } = useStoreActions();
  const product = catalog.findProduct(tier.productId);
  const pendingTier = TIERS.find(({ productId }) => catalog.findProduct(productId)?.isPending);
  // A second tier bought during a pending payment would be billed as well.
  const isOtherTierPending = Boolean(pendingTier) && pendingTier !== tier;
  const canBuy = Boolean(product) && !isCurrentTier(tier, usage) && !isOtherTierPending;
  return (
    <Stack gap="sm" isFlexible>
      <StoreErrorBanner error={error} />
      {pendingTier ? (
        <PendingPaymentBanner productName={formatVesselLimit(pendingTier.vesselLimit)} />
      ) : null}
      <Button
        label={product?.isPending ? "Check payment" : getButtonLabel(tier, usage)}
        isDisabled={!canBuy}
        onPress={() => startPurchase(tier.productId)}
      />
      <AppText variant="secondary" style={styles.terms}>
        {product ? describeBilling(product, usage) : describeMissingPrice(catalog)}
      </AppText>
    </Stack>
  );
}

function getButtonLabel(tier, usage) {
  if (isCurrentTier(tier, usage)) return "This is your plan";
  return `${isSubscribed(usage) ? "Change to" : "Subscribe for"} ${formatVesselLimit(tier.vesselLimit)}`;
}

function describeBilling({ id, displayPrice, period }, usage) {
  const price = `${displayPrice} ${formatBillingPeriod(period)}`;
  const startsAtRenewal = isSubscribed(usage) && isDowngrade(id, usage.vesselLimit);
  return startsAtRenewal
    ? `${price}, from your next renewal.`
    : `${price}. Renews until you cancel.`;
}

function describeMissingPrice({ isLoading }) {
  return isLoading ? "Getting prices from the store…" : "No price from the store.";
}

const styles = StyleSheet.create({ terms: { textAlign: "center" } });
