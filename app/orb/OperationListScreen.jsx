import { useState } from "react";

import CardList from "@/src/components/CardList";
import SearchInput from "@/src/components/fields/SearchInput";
import ListRow from "@/src/components/ListRow";
import NoSearchResults from "@/src/components/NoSearchResults";
import StackScreen from "@/src/components/StackScreen";
import { describeCode, searchOperationGroups } from "@/src/orb/operations";

import CodeTile from "./CodeTile";
import StepBar, { describeStep } from "./StepBar";

export default function OperationListScreen({ navigation }) {
  const [query, setQuery] = useState("");
  const sections = searchOperationGroups(query).map(({ title, operations }) => ({
    key: title,
    title,
    data: operations,
  }));

  function renderOperation(operation) {
    return (
      <ListRow
        leading={<CodeTile code={operation.code} />}
        title={operation.title}
        subtitle={describeCode(operation)}
        onPress={() => navigation.navigate("OrbEntryForm", { operation: operation.id })}
      />
    );
  }

  return (
    <StackScreen
      title="New ORB entry"
      subtitle={describeStep("Operation")}
      toolbar={<StepBar step="Operation" />}
    >
      <CardList
        header={
          <SearchInput label="Search by name or item" value={query} onChangeText={setQuery} />
        }
        sections={sections}
        renderRow={renderOperation}
        emptyState={<NoSearchResults query={query} />}
      />
    </StackScreen>
  );
}
