import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "@/src/components/Button";
import DeferredContent from "@/src/components/DeferredContent";
import EmptyState from "@/src/components/EmptyState";
import SearchInput from "@/src/components/fields/SearchInput";
import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import StackScreen from "@/src/components/StackScreen";
import { showToast } from "@/src/components/toast";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useTaskMutations, useWorkList } from "@/src/hooks/useWorkLists";
import { LIBRARY_JOBS } from "@/src/lib/jobLibrary";
import { searchJobs } from "@/src/lib/jobSearch";
import { parseInput } from "@/src/lib/schemas";
import { formatCount } from "@/src/lib/text";
import { taskTextSchema } from "@/src/lib/workLists";

import JobFilters from "./JobFilters";
import JobList from "./JobList";
import { useJobSelection } from "./useJobSelection";

const ALL_JOBS_FILTER = { kind: "all" };

/** Route params: `{ listId }`, the work list that receives the selected jobs. */
export default function JobLibraryScreen({ route }) {
  const workListQuery = useWorkList(route.params.listId);
  return (
    <QueryScreen query={workListQuery} title="Add from library">
      {(workList) => <JobLibrary workList={workList} />}
    </QueryScreen>
  );
}

function JobLibrary({ workList }) {
  const navigation = useNavigation();
  const { addTasks } = useTaskMutations();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(ALL_JOBS_FILTER);
  const selection = useJobSelection();
  const typedText = query.trim();
  const jobs = typedText
    ? searchJobs(query)
    : (filter.jobs ?? [...selection.customJobs, ...LIBRARY_JOBS]);
  // Text that matches no job is added with the selection, so that a typed task is not discarded.
  const hasTypedTask = typedText !== "" && jobs.length === 0;
  const taskInputs = selection.selectedJobs.map(buildTaskInput);
  if (hasTypedTask) taskInputs.push({ text: typedText });
  const runUnguarded = useDiscardGuard(taskInputs.length > 0);

  function selectTypedText() {
    selection.addCustomJob(parseInput(taskTextSchema, typedText));
    setQuery("");
    setFilter(ALL_JOBS_FILTER);
  }

  async function saveTasks() {
    await addTasks(workList.id, taskInputs);
    showToast(`${formatCount(taskInputs.length, "task")} added.`);
    navigation.goBack();
  }

  // A search covers the whole library, so it hides the filters.
  const header = typedText ? (
    <RowGroup>
      <ListRow
        title="Add as your own task"
        subtitle={typedText}
        leading={<IconTile icon="add" tone="accent" />}
        trailing={null}
        onPress={selectTypedText}
      />
    </RowGroup>
  ) : (
    <JobFilters filter={filter} selectedJobs={selection.selectedJobs} onChange={setFilter} />
  );

  return (
    <StackScreen
      title="Add from library"
      subtitle={workList.name}
      toolbar={
        <SearchInput
          label="Search or type a task"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="sentences"
          // The default limit would silently truncate a pasted task. The schema refuses it instead.
          maxLength={undefined}
        />
      }
      footer={
        <Button
          label={buildAddLabel({ selectedCount: selection.selectedJobs.length, hasTypedTask })}
          isDisabled={taskInputs.length === 0}
          onPress={() => runUnguarded(saveTasks)}
        />
      }
    >
      <DeferredContent>
        <JobList
          jobs={jobs}
          tasks={workList.tasks}
          selection={selection}
          header={header}
          emptyState={
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title="Nothing found"
              message="Add it as your own task, or search with fewer words."
            />
          }
        />
      </DeferredContent>
    </StackScreen>
  );
}

function buildTaskInput({ id, text, isCustom }) {
  return { text, libraryJobId: isCustom ? null : id };
}

function buildAddLabel({ selectedCount, hasTypedTask }) {
  if (selectedCount === 0) return hasTypedTask ? "Add typed task" : "Add tasks";
  if (hasTypedTask) return `Add typed task and ${selectedCount} selected`;
  return `Add ${formatCount(selectedCount, "task")}`;
}
