import { memo } from "react";

import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import { useToday } from "@/src/hooks/useClock";
import { getTaskStatus } from "@/src/lib/workLists";

import { describeTask } from "./describeTask";

const CHECKED_STATES = { Pending: false, InProgress: "mixed", Done: true };

/** The whole row is the Done checkbox. A logged task cannot change, so its row opens the actions. */
function TaskRow({ task, onToggle, onOpenActions }) {
  const today = useToday();
  const { icon, tone } = getTaskStatus(task.status);
  const rowProps = {
    title: task.text,
    subtitle: describeTask(task, today),
    onOpenActions: () => onOpenActions(task),
  };

  if (task.loggedEntryId) {
    return (
      <ListRow
        {...rowProps}
        titleVariant="body"
        leading={<Icon name="checkmark-done" size={28} color={tone} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      // Without a label, Android describes a task in progress only as "mixed".
      label={`${rowProps.title} ${rowProps.subtitle}`}
      aria-checked={CHECKED_STATES[task.status]}
      leading={<Icon name={icon} size={28} color={tone} />}
      onPress={() => onToggle(task)}
    />
  );
}

export default memo(TaskRow);
