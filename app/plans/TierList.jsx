import { View } from "react-native";

import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useColors } from "@/src/contexts/ThemeContext";
import { TIERS } from "@/src/lib/storeProducts";
import { joinDetails } from "@/src/lib/text";
import { countReadOnlyVessels, formatPlanName } from "@/src/lib/vesselLimit";

import ProductPrice from "./ProductPrice";
import { isCurrentTier } from "./tierSelection";

export default function TierList({ usage, catalog, selectedTier, onSelect }) {
  const colors = useColors();

  function renderTier(tier) {
    const isSelected = tier === selectedTier;
    return (
      <View key={tier.productId} style={isSelected && { backgroundColor: colors.accentBackground }}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          leading={
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              size={24}
              color={isSelected ? "accent" : "captionText"}
            />
          }
          title={formatPlanName(tier.vesselLimit)}
          subtitle={describeTier(tier, usage)}
          trailing={<ProductPrice catalog={catalog} productId={tier.productId} />}
          onPress={() => onSelect(tier)}
        />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Subscriptions">
      <RowGroup>{TIERS.map(renderTier)}</RowGroup>
    </View>
  );
}

function describeTier(tier, usage) {
  const readOnlyCount = countReadOnlyVessels({ ...usage, vesselLimit: tier.vesselLimit });
  return joinDetails([
    isCurrentTier(tier, usage) && "Your plan",
    readOnlyCount > 0 && `Leaves ${readOnlyCount} read-only`,
  ]);
}
