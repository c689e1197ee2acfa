import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { useBunkerSurvey } from "@/src/hooks/useSurveys";

import NoTanksState from "../NoTanksState";
import DeliveryStep from "./DeliveryStep";
import FinishedSurvey from "./FinishedSurvey";
import SetupStep from "./SetupStep";
import StageStep from "./StageStep";
import { useSurveyEditor } from "./useSurveyEditor";

const TITLE = "Bunker survey";
const STEP_COMPONENTS = {
  setup: SetupStep,
  opening: StageStep,
  closing: StageStep,
  delivery: DeliveryStep,
};

/** Route params: `{ surveyId }`. */
export default function BunkerSurveyScreen({ route }) {
  const surveyQuery = useBunkerSurvey(route.params.surveyId);
  return (
    <QueryScreen query={surveyQuery} title={TITLE}>
      {(survey) =>
        survey.result ? <FinishedSurvey survey={survey} /> : <OpenSurvey survey={survey} />
      }
    </QueryScreen>
  );
}

function OpenSurvey({ survey }) {
  const editor = useSurveyEditor(survey);
  if (survey.tanks.length === 0 && editor.inputs.setup.tanks.length === 0) {
    return (
      <StackScreen title={TITLE}>
        <NoTanksState
          title="No tanks to survey yet"
          message="Add your fuel or lube oil tanks first, with their sounding tables."
        />
      </StackScreen>
    );
  }
  const Step = STEP_COMPONENTS[editor.step];
  return <Step key={editor.step} editor={editor} />;
}
