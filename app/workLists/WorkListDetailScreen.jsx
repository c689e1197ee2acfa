import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { showToast } from "@/src/components/toast";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useTaskMutations, useWorkList } from "@/src/hooks/useWorkLists";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatCount } from "@/src/lib/text";

import TaskList from "./TaskList";
import { useWorkListActions } from "./useWorkListActions";

/** Route params: `{ listId }`. */
export default function WorkListDetailScreen({ route }) {
  const workListQuery = useWorkList(route.params.listId);
  return (
    <QueryScreen query={workListQuery} title="Work list">
      {(workList) => <WorkListDetail workList={workList} />}
    </QueryScreen>
  );
}

function WorkListDetail({ workList }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const { openWorkListActions } = useWorkListActions();
  const { logDoneTasks } = useTaskMutations();
  const guardWrite = useWriteGuard();
  const openLibrary = guardWrite(() => navigation.navigate("JobLibrary", { listId: workList.id }));

  async function saveDoneTasks() {
    const entryCount = await logDoneTasks(workList.id);
    if (entryCount === 0) {
      showToast("Nothing new to log. Tick a task when it is done.", { tone: "accent" });
      return;
    }
    showToast(`${formatCount(entryCount, "task")} saved to today's logbook.`);
  }

  const footer = workList.taskCount > 0 && (
    <>
      <Button label="Add from library" variant="secondary" onPress={openLibrary} />
      <Button label="Save done to logbook" onPress={guardWrite(saveDoneTasks)} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="list-outline"
      title="No tasks yet"
      message="Pick ready-made jobs from the library, or type your own there."
      action={{ label: "Add from library", onPress: openLibrary }}
    />
  );

  return (
    <StackScreen
      title={workList.name}
      subtitle={vessel.name}
      action={{
        icon: "ellipsis-horizontal",
        label: "List actions",
        onPress: () => openWorkListActions(workList, navigation.goBack),
      }}
      footer={footer}
    >
      <TaskList workList={workList} emptyState={emptyState} />
    </StackScreen>
  );
}
