import { listCategoryTools } from "@/src/calculators/tools";
import CardList from "@/src/components/CardList";
import StackScreen from "@/src/components/StackScreen";
import { formatCount } from "@/src/lib/text";

import ToolRow from "./ToolRow";

/** Lists the calculators of the route param `categoryId`. */
export default function ToolCategoryScreen({ route }) {
  const tools = listCategoryTools(route.params.categoryId);
  return (
    <StackScreen title={tools[0].category.title} subtitle={formatCount(tools.length, "calculator")}>
      <CardList
        sections={[{ key: "tools", data: tools }]}
        renderRow={(tool) => <ToolRow tool={tool} />}
      />
    </StackScreen>
  );
}
