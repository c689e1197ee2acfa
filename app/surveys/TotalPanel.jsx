import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";

/** A running total in two lines, which leaves room for several fields above the keyboard. */
export default function TotalPanel({ label, value, caption, detail }) {
  return (
    <ResultSurface>
      <Stack accessible gap="none">
        <Inline justify="space-between" gap="xs" wraps>
          <AppText variant="caption" color="resultCaption">
            {label}
          </AppText>
          <AppText variant="figureMedium" color="resultText">
            {value}
          </AppText>
        </Inline>
        <Inline justify="space-between" gap="xs" wraps>
          <AppText variant="secondary" color="resultCaption">
            {caption}
          </AppText>
          <AppText variant="secondary" color="resultAccent">
            {detail}
          </AppText>
        </Inline>
      </Stack>
    </ResultSurface>
  );
}
