import { getReadingModeLabel } from "@/src/calibration/tankReading";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";
import { getGaugeText } from "@/src/surveys/surveyInputs";

/** Summarizes a survey reading from its field text, so it also serves a deleted tank. */
export function describeTypedReading(values) {
  if (!values || getGaugeText(values) === "") return "Not read yet";
  const [unit, waterText] =
    values.mode === "volume" ? ["m³", values.freeWaterM3] : ["cm", values.freeWaterCm];
  return joinDetails([
    `${getReadingModeLabel(values.mode)} ${appendUnit(getGaugeText(values), unit)}`,
    waterText && `water ${appendUnit(waterText, unit)}`,
    appendUnit(values.temperatureC, "°C"),
    appendUnit(values.density15TPerM3, "t/m³"),
  ]);
}

function appendUnit(text, unit) {
  return text && `${text}${NO_BREAK_SPACE}${unit}`;
}
