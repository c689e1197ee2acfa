import { useController } from "react-hook-form";

import { DENSITY_15_RANGE } from "@/src/lib/bunkerMass";
import { formatNumber, parseDecimal } from "@/src/lib/numbers";

import Banner from "../Banner";

/**
 * Place it under a density field in t/m³. Delivery notes print kg/m³, so for a figure such as 991.2
 * it offers 0.9912 in one tap. Otherwise it renders nothing.
 */
export default function DensitySuggestion({ control, name }) {
  const { field } = useController({ control, name });
  const densityTPerM3 = parseDecimal(field.value) / 1000;
  const isInRange = densityTPerM3 >= DENSITY_15_RANGE.min && densityTPerM3 <= DENSITY_15_RANGE.max;
  if (!isInRange) return null;

  const suggestedText = formatNumber(densityTPerM3);
  return (
    <Banner
      message={`${field.value.trim()} looks like kg/m³.`}
      action={{ label: `Use ${suggestedText} t/m³`, onPress: () => field.onChange(suggestedText) }}
    />
  );
}
