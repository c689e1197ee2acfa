import { useState } from "react";

import CardList from "@/src/components/CardList";
import CheckRow from "@/src/components/CheckRow";
import SearchInput from "@/src/components/fields/SearchInput";
import ListRow from "@/src/components/ListRow";
import NoSearchResults from "@/src/components/NoSearchResults";
import RowGroup from "@/src/components/RowGroup";
import StackScreen from "@/src/components/StackScreen";
import { describeCode, searchOperationGroups } from "@/src/orb/operations";

import CodeTile from "./CodeTile";
import StepBar, { describeStep } from "./StepBar";

export default function OperationListScreen({ navigation }) {
  const [query, setQuery] = useState("");
  const [isMissed, setIsMissed] = useState(false);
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
        onPress={() =>
          navigation.navigate("OrbEntryForm", { operation: operation.id, input: { isMissed } })
        }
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
          <>
            <SearchInput label="Search by name or item" value={query} onChangeText={setQuery} />
            <RowGroup>
              <CheckRow
                title="Missed entry"
                subtitle="An earlier operation was left out of the book."
                isChecked={isMissed}
                onChange={setIsMissed}
              />
            </RowGroup>
          </>
        }
        sections={sections}
        renderRow={renderOperation}
        emptyState={<NoSearchResults query={query} />}
      />
    </StackScreen>
  );
}
