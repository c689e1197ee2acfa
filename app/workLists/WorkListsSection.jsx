import { useNavigation } from "@react-navigation/native";

import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import QueryContent from "@/src/components/QueryContent";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWorkLists } from "@/src/hooks/useWorkLists";
import { LIBRARY_JOBS } from "@/src/lib/jobLibrary";

import TabScreen from "../navigation/TabScreen";
import { useWorkListActions } from "./useWorkListActions";
import WorkListRow from "./WorkListRow";

export default function WorkListsSection({ tabProps }) {
  const navigation = useNavigation();
  const workListsQuery = useWorkLists(useActiveVessel().id);
  const { promptNewWorkList, openWorkListActions } = useWorkListActions();

  function renderWorkList(workList) {
    return (
      <WorkListRow
        workList={workList}
        onPress={() => navigation.navigate("WorkListDetail", { listId: workList.id })}
        onOpenActions={() => openWorkListActions(workList)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="construct-outline"
      title="Plan the day's work"
      message={`Pick from ${LIBRARY_JOBS.length} ready-made jobs or write your own. One tap logs the finished ones.`}
      action={{ label: "Create a work list", onPress: promptNewWorkList }}
    />
  );
  return (
    <TabScreen
      {...tabProps}
      actions={[
        { icon: "add", label: "New work list", variant: "primary", onPress: promptNewWorkList },
      ]}
    >
      <QueryContent query={workListsQuery}>
        {(workLists) => (
          <CardList
            sections={buildSections(workLists)}
            renderRow={renderWorkList}
            emptyState={emptyState}
            initialNumToRender={10}
            onEndReached={workListsQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

function buildSections(workLists) {
  return [
    { key: "open", title: "Open", data: workLists.filter((list) => !list.isFullyLogged) },
    {
      key: "logged",
      title: "Done and logged",
      data: workLists.filter((list) => list.isFullyLogged),
    },
  ];
}
