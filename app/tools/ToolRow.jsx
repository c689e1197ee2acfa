import { useNavigation } from "@react-navigation/native";

import ListRow from "@/src/components/ListRow";
import { useRecentTools } from "@/src/hooks/useRecentTools";

export default function ToolRow({ tool }) {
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
