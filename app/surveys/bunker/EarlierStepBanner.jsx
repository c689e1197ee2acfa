import Banner from "@/src/components/Banner";
import { getStepLabel, SURVEY_STEPS } from "@/src/surveys/surveyInputs";

const STEP_ORDER = SURVEY_STEPS.map(({ value }) => value);

/** The first problem before the current step, such as a gap in the opening readings. */
export default function EarlierStepBanner({ editor: { evaluation, step, setStep } }) {
  const [problem] = evaluation.problems;
  if (!problem || STEP_ORDER.indexOf(problem.step) >= STEP_ORDER.indexOf(step)) return null;
  const label = getStepLabel(problem.step);
  return (
    <Banner
      tone="warning"
      title={`${label} step incomplete.`}
      message={problem.message}
      action={{ label: `Go to ${label}`, onPress: () => setStep(problem.step) }}
    />
  );
}
