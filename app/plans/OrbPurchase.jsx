import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ListRow from "@/src/components/ListRow";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import { useEntitlement, useStoreCatalog } from "@/src/hooks/useEntitlement";
import { ORB_PRODUCT_ID } from "@/src/lib/storeProducts";

import ProductPrice from "./ProductPrice";
import { PendingPaymentBanner, StoreErrorBanner } from "./StoreBanners";
import { useStoreActions } from "./useStoreActions";

/**
 * The ORB module's one-time price and buy button, in every state. `isSecondary` is for a screen
 * that has another primary action and reports a catalog error itself.
 */
export default function OrbPurchase({ isSecondary }) {
  const { orbUnlocked } = useEntitlement();
  const catalog = useStoreCatalog();
  const { startPurchase, error } = useStoreActions();
  const product = catalog.findProduct(ORB_PRODUCT_ID);

  if (orbUnlocked) return <OrbCard trailing={<StatusChip label="Unlocked" tone="success" />} />;
  return (
    <Stack>
      <OrbCard trailing={<ProductPrice catalog={catalog} productId={ORB_PRODUCT_ID} />} />
      {isSecondary ? null : (
        <StoreErrorBanner error={catalog.error} onRetry={catalog.reloadCatalog} />
      )}
      <StoreErrorBanner error={error} />
      {product?.isPending ? <PendingPaymentBanner productName="the ORB module" /> : null}
      <Button
        label={product?.isPending ? "Check ORB payment" : "Unlock ORB module"}
        icon="lock-open-outline"
        variant={isSecondary ? "secondary" : "primary"}
        isDisabled={!product}
        onPress={() => startPurchase(ORB_PRODUCT_ID)}
      />
    </Stack>
  );
}

function OrbCard({ trailing }) {
  return (
    <Card hasPadding={false}>
      <ListRow
        title="ORB Part I module"
        subtitle="Oil Record Book drafts, for life. Not part of any subscription."
        trailing={trailing}
      />
    </Card>
  );
}
