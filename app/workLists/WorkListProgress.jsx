import { StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import StatusChip from "@/src/components/StatusChip";
import { useColors } from "@/src/contexts/ThemeContext";
import { getTaskStatus, getWorkListState } from "@/src/lib/workLists";

/**
 * `title` and the list's overall state, above a bar with one segment per task status. `isStacked`
 * puts the state under the title.
 */
export default function WorkListProgress({ title, workList, isStacked }) {
  const colors = useColors();
  const { label, tone } = getTaskStatus(getWorkListState(workList));
  const segments = [
    { color: "success", taskCount: workList.doneCount },
    { color: "accent", taskCount: workList.inProgressCount },
    { color: "controlBackground", taskCount: workList.pendingCount },
  ].filter(({ taskCount }) => taskCount > 0);

  return (
    <>
      <Inline gap="sm" style={isStacked && styles.stacked}>
        <AppText variant="rowTitle" style={!isStacked && styles.title}>
          {title}
        </AppText>
        <StatusChip label={label} tone={tone} />
      </Inline>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.controlBackground }]}>
        {segments.map(({ color, taskCount }) => (
          <View key={color} style={{ flex: taskCount, backgroundColor: colors[color] }} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  title: { flex: 1 },
  track: { flexDirection: "row", gap: 2, height: 6, borderRadius: 3, overflow: "hidden" },
});
