import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import ListRow from "@/src/components/ListRow";
import { useRecentTools } from "@/src/hooks/useRecentTools";

function ToolRow({ tool }) {
  const navigation = useNavigation();
  const { recordToolUse } = useRecentTools();

  function openTool() {
    navigation.navigate(tool.routeName, { calculatorId: tool.id });
    return recordToolUse(tool);
  }

  return (
    <ListRow icon={tool.icon} title={tool.title} subtitle={tool.description} onPress={openTool} />
  );
}

export default memo(ToolRow);
