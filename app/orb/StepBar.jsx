import { memo } from "react";

import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import Stack from "@/src/components/Stack";

const STEPS = ["Operation", "Details", "Review"];

function StepBar({ step }) {
  return (
    <Inline gap="xs">
      {STEPS.map((name, index) => (
        <Stack key={name} isFlexible>
          <LevelBar fraction={index <= STEPS.indexOf(step) ? 1 : 0} trackColor="divider" />
        </Stack>
      ))}
    </Inline>
  );
}

export default memo(StepBar);

export function describeStep(step) {
  return `Step ${STEPS.indexOf(step) + 1} of ${STEPS.length} · ${step}`;
}
