import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import Button from "@/src/components/Button";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import QueryContent from "@/src/components/QueryContent";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import StackScreen from "@/src/components/StackScreen";
import { useBunkerSurveys, useSurveyMutations } from "@/src/hooks/useSurveys";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import NoVesselState from "../../vessels/NoVesselState";
import SurveyRow from "./SurveyRow";

const TITLE = "Bunker surveys";

export default function BunkerSurveyListScreen() {
  const vessel = useActiveVessel();
  if (vessel) return <SurveyList vessel={vessel} />;
  return (
    <StackScreen title={TITLE}>
      <NoVesselState message="A bunker survey uses your vessel's tanks and their sounding tables." />
    </StackScreen>
  );
}

function SurveyList({ vessel }) {
  const navigation = useNavigation();
  const surveysQuery = useBunkerSurveys(vessel.id);
  const { createSurvey } = useSurveyMutations();
  const guardWrite = useWriteGuard();

  // An autosave invalidates no query, so the list reloads when a survey's screen closes.
  const { refetch } = surveysQuery;
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const startAction = {
    label: "New survey",
    onPress: guardWrite(async () => {
      const survey = await createSurvey(vessel.id);
      navigation.navigate("BunkerSurvey", { surveyId: survey.id });
    }),
  };

  return (
    <StackScreen
      title={TITLE}
      subtitle={vessel.name}
      footer={surveysQuery.data?.length > 0 && <Button icon="add" {...startAction} />}
    >
      <QueryContent query={surveysQuery}>
        {(surveys) => (
          <CardList
            header={vessel.isReadOnly ? <ReadOnlyBanner /> : null}
            sections={[
              { key: "open", title: "In progress", data: surveys.filter((row) => !row.finishedAt) },
              { key: "finished", title: "Finished", data: surveys.filter((row) => row.finishedAt) },
            ]}
            renderRow={(survey) => <SurveyRow survey={survey} />}
            onEndReached={surveysQuery.loadNextPage}
            emptyState={
              <EmptyState
                icon="clipboard-outline"
                title="Check the barge's figure"
                message="Sound your tanks before and after bunkering. Bedplate works out the tonnes received and compares them with the delivery note."
                action={startAction}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
