import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Inline from "@/src/components/Inline";
import Touchable from "@/src/components/Touchable";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { formatQuantity } from "@/src/lib/numbers";
import { formatCount, joinDetails } from "@/src/lib/text";
import { SPACING } from "@/src/theme";

import WorkListProgress from "./WorkListProgress";

export default function WorkListRow({ workList, onPress, onOpenActions }) {
  const isNarrow = useIsNarrowLayout();
  const unloggedCount = workList.doneCount - workList.loggedCount;
  return (
    <Inline gap="none" align="stretch">
      <Touchable onPress={onPress} onLongPress={onOpenActions} style={styles.content}>
        <WorkListProgress title={workList.name} workList={workList} isStacked={isNarrow} />
        <AppText variant="secondary">{describeCounts(workList)}</AppText>
        {unloggedCount > 0 ? (
          <AppText variant="label" color="warning">
            {`${formatCount(unloggedCount, "done task")} not logged yet`}
          </AppText>
        ) : null}
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="subtle"
        label={`More actions for ${workList.name}`}
        onPress={onOpenActions}
      />
    </Inline>
  );
}

function describeCounts({ taskCount, pendingCount, inProgressCount, doneCount }) {
  if (taskCount === 0) return "No tasks yet";
  return joinDetails([
    pendingCount > 0 && formatQuantity(pendingCount, "pending"),
    inProgressCount > 0 && formatQuantity(inProgressCount, "in progress"),
    doneCount > 0 && formatQuantity(doneCount, "done"),
  ]);
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingLeft: 14, paddingVertical: 14 },
});
