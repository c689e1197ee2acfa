import { View } from "react-native";

import { shortenLine } from "@/src/calibration/parsing/textLines";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import FieldMessage from "@/src/components/fields/FieldMessage";
import TextButton from "@/src/components/TextButton";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { formatCount } from "@/src/lib/text";
import { RADIUS, SPACING } from "@/src/theme";

const MAX_VISIBLE_COUNT = 5;

/** The first errors of a table, each with its remedies. `editing` comes from useTableEditing. */
export default function TableErrors({ errors, editing }) {
  const lineErrors = errors.filter(({ lineNumber }) => lineNumber);
  const replaceableErrors = errors.filter(({ replacement }) => replacement);
  const hiddenCount = errors.length - MAX_VISIBLE_COUNT;
  return (
    <>
      {errors.slice(0, MAX_VISIBLE_COUNT).map((error, index) => (
        <ErrorCard key={index} error={error} actions={buildActions(error, editing)} />
      ))}
      {hiddenCount > 0 ? (
        <FieldMessage errorMessage={`And ${formatCount(hiddenCount, "more problem")}.`} />
      ) : null}
      {replaceableErrors.length > 1 ? (
        <Button
          variant="secondary"
          label={`${replaceableErrors[0].replacement.label} for ${replaceableErrors.length} rows`}
          onPress={() => editing.changeLines(replaceableErrors.map(buildReplacementEdit))}
        />
      ) : null}
      {lineErrors.length > MAX_VISIBLE_COUNT ? (
        <Button
          variant="secondary"
          label={`Drop all ${lineErrors.length} problem lines`}
          onPress={() => editing.dropLines(lineErrors)}
        />
      ) : null}
    </>
  );
}

function ErrorCard({ error, actions }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <FieldMessage errorMessage={error.message} />
      {error.lineNumber ? (
        <AppText variant="figureSmall" numberOfLines={2}>
          {shortenLine(error.text)}
        </AppText>
      ) : null}
      {actions.length > 0 ? (
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </View>
      ) : null}
    </Card>
  );
}

function buildActions(error, editing) {
  const { lineNumber, replacement, columnIndex, fixes } = error;
  if (fixes) {
    return fixes.map(({ label, ...choices }) => ({
      label,
      onPress: () => editing.changeChoices(choices),
    }));
  }
  if (columnIndex !== undefined) {
    return [
      {
        label: `Set column ${columnIndex + 1}`,
        onPress: () => editing.openRoleOptions(columnIndex),
      },
    ];
  }
  if (!lineNumber) return [];
  return [
    replacement
      ? {
          label: replacement.label,
          onPress: () => editing.changeLines([buildReplacementEdit(error)]),
        }
      : { label: `Edit line ${lineNumber}`, onPress: () => editing.openLineEditor(error) },
    { label: `Drop line ${lineNumber}`, onPress: () => editing.dropLines([error]) },
  ];
}

function buildReplacementEdit({ lineNumber, replacement }) {
  return { lineNumber, text: replacement.text };
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.dangerBackground,
    borderColor: colors.danger,
    borderRadius: RADIUS.control,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xl,
    marginBottom: -SPACING.md,
  },
}));
