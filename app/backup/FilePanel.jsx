import AppText from "@/src/components/AppText";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";

/** The navy card that names the vessels of a file or of this phone. */
export default function FilePanel({ label, vessels, caption }) {
  return (
    <ResultSurface>
      <Stack accessible gap="xs">
        <AppText variant="caption" color="resultCaption">
          {label}
        </AppText>
        <AppText variant="heading" color="resultText">
          {joinVesselNames(vessels) || "No vessels"}
        </AppText>
        <AppText variant="secondary" color="resultCaption">
          {caption}
        </AppText>
      </Stack>
    </ResultSurface>
  );
}

export function joinVesselNames(vessels) {
  return vessels.map((vessel) => vessel.name).join(", ");
}
