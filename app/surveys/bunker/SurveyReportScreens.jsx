import QueryScreen from "@/src/components/QueryScreen";
import { useBunkerSurvey } from "@/src/hooks/useSurveys";
import { buildProtestLetter } from "@/src/reports/survey/buildProtestLetter";
import { buildSurveyReport } from "@/src/reports/survey/buildSurveyReport";

import ReportPreview from "../../reports/ReportPreview";

// Route params: `{ surveyId }` of a finished survey.

export function SurveyPdfScreen({ route }) {
  return <SurveyReport {...route.params} title="Survey PDF" buildReport={buildSurveyReport} />;
}

export function ProtestLetterScreen({ route }) {
  return (
    <SurveyReport {...route.params} title="Letter of protest" buildReport={buildProtestLetter} />
  );
}

function SurveyReport({ surveyId, title, buildReport }) {
  const surveyQuery = useBunkerSurvey(surveyId);
  return (
    <QueryScreen query={surveyQuery} title={title}>
      {({ result }) => (
        <ReportPreview title={title} subtitle={result.vessel.name} report={buildReport(result)} />
      )}
    </QueryScreen>
  );
}
