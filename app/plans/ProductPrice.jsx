import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";
import { useColors } from "@/src/contexts/ThemeContext";
import { formatBillingPeriod } from "@/src/lib/storeProducts";

/** The store's price and period of `productId`. `catalog` is the result of useStoreCatalog. */
export default function ProductPrice({ catalog, productId }) {
  const colors = useColors();
  const product = catalog.findProduct(productId);

  if (catalog.isLoading) {
    return <ActivityIndicator aria-label="Loading the price" color={colors.captionText} />;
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

const styles = StyleSheet.create({ price: { alignItems: "flex-end" } });
