import { SectionList, View } from "react-native";

import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import GroupCaption from "./GroupCaption";

/**
 * A virtualized list that draws each of `sections` (`{ key, title?, summary?, data }`) as a card of
 * rows. Items need an `id`. Empty sections are omitted, and `emptyState` shows when all are empty.
 */
export default function CardList({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  hasDividers = true,
  ...listProps
}) {
  const styles = useStyles();

  function renderItem({ item, index, section }) {
    const isLast = index === section.data.length - 1;
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          isLast && styles.lastRow,
          !isLast && !hasDividers && styles.undividedRow,
        ]}
      >
        {renderRow(item, section)}
      </View>
    );
  }

  function renderSectionHeader({ section }) {
    if (!section.title) return null;
    return <GroupCaption title={section.title} summary={section.summary} style={styles.caption} />;
  }

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  caption: { marginBottom: SPACING.md },
  row: {
    overflow: "hidden",
    backgroundColor: colors.cardBackground,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  undividedRow: { borderBottomWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
