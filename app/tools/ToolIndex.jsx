import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  ENGINEERING_CATEGORIES,
  FUEL_QUANTITY_CATEGORY,
  listCategoryTools,
  searchTools,
} from "@/src/calculators/tools";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import CardList from "@/src/components/CardList";
import GroupCaption from "@/src/components/GroupCaption";
import IconTile from "@/src/components/IconTile";
import Inline from "@/src/components/Inline";
import NoSearchResults from "@/src/components/NoSearchResults";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { useRecentTools } from "@/src/hooks/useRecentTools";
import { SPACING } from "@/src/theme";

import ToolRow from "./ToolRow";

/** Shows the tools that match `query`, or every category while it is blank. */
export default function ToolIndex({ query }) {
  const { recentTools } = useRecentTools();
  if (query.trim()) {
    return (
      <CardList
        sections={[{ key: "matches", data: searchTools(query) }]}
        renderRow={(tool) => <ToolRow tool={tool} />}
        emptyState={<NoSearchResults query={query} />}
      />
    );
  }

  return (
    <ScrollBody>
      <ToolGroup
        title={FUEL_QUANTITY_CATEGORY.title}
        tools={listCategoryTools(FUEL_QUANTITY_CATEGORY.id)}
      />
      {recentTools.length > 0 ? <ToolGroup title="Recently used" tools={recentTools} /> : null}
      <GroupCaption title="Engineering" />
      <Inline align="stretch" wraps>
        {ENGINEERING_CATEGORIES.map((category) => (
          <CategoryTile key={category.id} category={category} />
        ))}
      </Inline>
    </ScrollBody>
  );
}

function ToolGroup({ title, tools }) {
  return (
    <>
      <GroupCaption title={title} />
      <RowGroup>
        {tools.map((tool) => (
          <ToolRow key={tool.id} tool={tool} />
        ))}
      </RowGroup>
    </>
  );
}

function CategoryTile({ category }) {
  const navigation = useNavigation();
  const flexBasis = useIsNarrowLayout() ? "100%" : "40%";
  return (
    <Card
      onPress={() => navigation.navigate("ToolCategory", { categoryId: category.id })}
      style={[styles.tile, { flexBasis }]}
    >
      <IconTile icon={category.icon} />
      <Stack gap="none">
        <AppText variant="rowTitle">{category.title}</AppText>
        <AppText variant="secondary">{category.description}</AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, padding: SPACING.md } });
