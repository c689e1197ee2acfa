import { useState } from "react";

import Card from "@/src/components/Card";
import CardList from "@/src/components/CardList";
import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import { useStableCallback } from "@/src/hooks/useStableCallback";
import { getTaskStatus } from "@/src/lib/workLists";

import TaskRow from "./TaskRow";
import { useTaskActions } from "./useTaskActions";
import { useTaskToggle } from "./useTaskToggle";
import WorkListProgress from "./WorkListProgress";

const STATUS_ORDER = ["InProgress", "Pending", "Done"];
/** The first row of the Logged card, which expands and collapses the rest. */
const LOGGED_TOGGLE_ITEM = { id: "loggedToggle" };

export default function TaskList({ workList, emptyState }) {
  const [isLoggedExpanded, setIsLoggedExpanded] = useState(false);
  const toggleTask = useStableCallback(useTaskToggle());
  const openTaskActions = useStableCallback(useTaskActions());
  const { tasks, taskCount, doneCount, loggedCount } = workList;

  function renderRow(item) {
    if (item !== LOGGED_TOGGLE_ITEM) {
      return <TaskRow task={item} onToggle={toggleTask} onOpenActions={openTaskActions} />;
    }
    return (
      <ListRow
        title={`Logged · ${loggedCount}`}
        aria-expanded={isLoggedExpanded}
        leading={<Icon name="journal-outline" size={28} color="secondaryText" />}
        trailing={<Icon name={isLoggedExpanded ? "chevron-up" : "chevron-down"} size={18} />}
        onPress={() => setIsLoggedExpanded(!isLoggedExpanded)}
      />
    );
  }

  const header = (
    <>
      <ReadOnlyBanner />
      {taskCount > 0 ? (
        <Card>
          <WorkListProgress title={`${doneCount} of ${taskCount} done`} workList={workList} />
        </Card>
      ) : null}
    </>
  );
  return (
    <CardList
      header={header}
      sections={[...buildStatusSections(tasks), buildLoggedSection(tasks, isLoggedExpanded)]}
      renderRow={renderRow}
      emptyState={emptyState}
    />
  );
}

function buildStatusSections(tasks) {
  return STATUS_ORDER.map((status) => {
    const data = tasks.filter((task) => task.status === status && !task.loggedEntryId);
    return { key: status, title: `${getTaskStatus(status).label} · ${data.length}`, data };
  });
}

function buildLoggedSection(tasks, isExpanded) {
  const loggedTasks = tasks.filter((task) => task.loggedEntryId);
  if (loggedTasks.length === 0) return { key: "logged", data: [] };
  return { key: "logged", data: [LOGGED_TOGGLE_ITEM, ...(isExpanded ? loggedTasks : [])] };
}
