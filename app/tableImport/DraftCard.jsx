import { memo } from "react";

import { describeTable } from "@/src/calibration/tableText";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon from "@/src/components/Icon";
import Inline from "@/src/components/Inline";
import ListRow from "@/src/components/ListRow";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import TextButton from "@/src/components/TextButton";
import Touchable from "@/src/components/Touchable";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useSheets } from "@/src/hooks/useSheets";
import { getTankContent, TANK_CONTENTS } from "@/src/lib/tankContents";
import { formatCount } from "@/src/lib/text";
import { SPACING, TOUCH_TARGET_SIZE } from "@/src/theme";

import DraftFields from "./DraftFields";
import TablePreview from "./TablePreview";

/** One table of an import: its status and content, and when expanded its fields and preview. */
function DraftCard({ draft, tanks, isExpanded, onExpand, onChange, onRemove }) {
  const styles = useStyles();
  const { openOptions } = useSheets();
  const { tank, table, values, warnings } = draft.evaluation;
  const title = values.name.trim() || "Unnamed tank";
  const contentLabel = getTankContent(values.content)?.label;

  function openContentOptions() {
    openOptions({
      title: "Content",
      subtitle: title,
      options: TANK_CONTENTS,
      value: values.content,
      onSelect: (content) => onChange(draft.id, { fields: { ...draft.fields, content } }),
    });
  }

  return (
    <Card hasPadding={false}>
      <ListRow
        title={title}
        subtitle={table.errors[0]?.message ?? describeTable(table)}
        subtitleLineCount={2}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />}
        onPress={() => onExpand(isExpanded ? null : draft.id)}
      />
      <Inline
        justify="space-between"
        gap="xs"
        wraps
        style={[styles.status, tank && styles.chipsOnly]}
      >
        <StatusChip {...describeStatus(draft.evaluation)} />
        {tank ? (
          <StatusChip label={tank.calibrationRowCount > 0 ? "Replaces table" : "Adds table"} />
        ) : (
          <Touchable
            label={`Content of ${title}: ${contentLabel ?? "Choose"}`}
            onPress={openContentOptions}
            style={styles.content}
          >
            <AppText variant="rowTitle" color="accent">
              {contentLabel ?? "Content"}
            </AppText>
            <Icon name="chevron-expand" size={18} color="accent" />
          </Touchable>
        )}
      </Inline>
      {isExpanded ? (
        <Stack style={styles.details}>
          <DraftFields
            draft={draft}
            tanks={tanks}
            onChange={(changes) => onChange(draft.id, changes)}
          />
          <TablePreview
            source={draft.source}
            table={table}
            warnings={warnings}
            onChange={(source) => onChange(draft.id, { source })}
          />
          <TextButton label="Leave this table out" onPress={() => onRemove(draft.id)} />
        </Stack>
      ) : null}
    </Card>
  );
}

export default memo(DraftCard);

function describeStatus({ table, fieldErrors, warnings }) {
  if (table.errors.length > 0)
    return { label: formatCount(table.errors.length, "problem"), tone: "danger" };
  if (table.unitQuestions.length > 0) return { label: "Needs units", tone: "danger" };
  if (Object.keys(fieldErrors).some((name) => name !== "content"))
    return { label: "Needs details", tone: "danger" };
  if (fieldErrors.content) return { label: "Needs content", tone: "warning" };
  if (table.questions.length > 0) return { label: "Needs the sign", tone: "warning" };
  return warnings.length > 0
    ? { label: "Check the table", tone: "warning" }
    : { label: "Ready", tone: "success" };
}

const useStyles = createStyleHook((colors) => ({
  status: {
    alignContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chipsOnly: { paddingVertical: SPACING.sm },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  details: {
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.pageBackground,
  },
}));
