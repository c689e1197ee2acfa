import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";
import { useColors, useFontScale } from "@/src/contexts/ThemeContext";
import { formatBillingPeriod } from "@/src/lib/storeProducts";
import { TEXT_STYLES } from "@/src/theme";

/** The spinner is as high as the price, so that the rows do not move when it arrives. */
const PRICE_HEIGHT = TEXT_STYLES.figureBold.lineHeight + TEXT_STYLES.secondary.lineHeight;

/** The store's price and period of `productId`. `catalog` is the result of useStoreCatalog. */
export default function ProductPrice({ catalog, productId }) {
  const colors = useColors();
  const fontScale = useFontScale();
  const product = catalog.findProduct(productId);

  if (catalog.isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading the price"
        color={colors.captionText}
        style={{ height: PRICE_HEIGHT * fontScale }}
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

const styles = StyleSheet.create({ price: { alignItems: "flex-end" } });
