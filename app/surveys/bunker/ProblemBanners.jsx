import Banner from "@/src/components/Banner";
import { getStepLabel } from "@/src/surveys/surveyInputs";

/** What each of `steps` still needs, with a link to that step. */
export default function ProblemBanners({ editor: { evaluation, setStep }, steps }) {
  return evaluation.problems
    .filter(({ step }) => steps.includes(step))
    .map(({ step, message }) => (
      <Banner
        key={step}
        tone="warning"
        message={message}
        action={{ label: `Go to ${getStepLabel(step)}`, onPress: () => setStep(step) }}
      />
    ));
}
