import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import LevelBar from "@/src/components/LevelBar";
import ListRow from "@/src/components/ListRow";
import { ResultSurface } from "@/src/components/ResultPanel";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";

const STAGE_STATES = {
  done: { label: "Done", icon: "checkmark-circle", color: "success" },
  running: { label: "In progress", icon: "arrow-forward-circle", color: "accent" },
  waiting: { label: "Waiting", icon: "ellipse-outline", color: "captionText" },
};

/** `stageLabels` maps each stage of the job to its label, in order. */
export default function JobProgress({ progress: { stage, percent }, stageLabels }) {
  const labels = Object.values(stageLabels);
  const currentIndex = Math.max(Object.keys(stageLabels).indexOf(stage), 0);
  return (
    <ScrollBody>
      <ResultSurface>
        <Stack
          accessible
          role="progressbar"
          aria-label={labels[currentIndex]}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          gap="sm"
        >
          <AppText variant="caption" color="resultCaption">
            {`Step ${currentIndex + 1} of ${labels.length}`}
          </AppText>
          <AppText variant="result" color="resultText">{`${percent}%`}</AppText>
          <LevelBar fraction={percent / 100} color="resultAccent" trackColor="resultDivider" />
        </Stack>
      </ResultSurface>
      <RowGroup>
        {labels.map((title, index) => {
          const { label, icon, color } = getStageState(index, currentIndex);
          const leading = <Icon name={icon} size={26} color={color} />;
          return <ListRow key={title} leading={leading} title={title} subtitle={label} />;
        })}
      </RowGroup>
      <AppText variant="secondary">Keep Bedplate open until this finishes.</AppText>
    </ScrollBody>
  );
}

function getStageState(index, currentIndex) {
  if (index < currentIndex) return STAGE_STATES.done;
  return index === currentIndex ? STAGE_STATES.running : STAGE_STATES.waiting;
}
