import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";
import { useColors } from "@/src/contexts/ThemeContext";
import { formatBillingPeriod } from "@/src/lib/storeProducts";
import { TEXT_STYLES } from "@/src/theme";

/** The store's price and period of `productId`. `catalog` is the result of useStoreCatalog. */
export default function ProductPrice({ catalog, productId }) {
  const colors = useColors();
  const product = catalog.findProduct(productId);

  if (catalog.isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading the price"
        color={colors.captionText}
        style={styles.spinner}
      />
    );
  }
  if (catalog.error) return null;
  if (!product) return <AppText variant="secondary">Not on sale</AppText>;
  return (
    <View style={styles.price}>
      <AppText variant="figureBold">{product.displayPrice}</AppText>
      <AppText variant="secondary">{formatBillingPeriod(product.period)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: "flex-end" },
  // As high as the price, so that the rows do not move when it arrives.
  spinner: { height: TEXT_STYLES.figureBold.lineHeight + TEXT_STYLES.secondary.lineHeight },
});
