import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import TextField from "@/src/components/fields/TextField";
import GroupCaption from "@/src/components/GroupCaption";
import { MASS_BASES } from "@/src/surveys/surveyInputs";
import { formatTonnes } from "@/src/surveys/surveyMass";

import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import { ComparisonCard, ReceivedPanel } from "./ComparisonViews";
import EarlierStepBanner from "./EarlierStepBanner";
import StepScreen from "./StepScreen";
import { useFinishSurvey } from "./useFinishSurvey";

/** Disputes concern about 1 %. A difference this large is more likely an input error. */
const IMPLAUSIBLE_DIFFERENCE_PERCENT = 5;

export default function DeliveryStep({ editor }) {
  const { comparison, massBasis, delivery } = editor.evaluation;
  const { errors } = delivery;
  const { control, getFieldProps } = useCalculatorForm(editor.inputs.delivery, editor.updateStep);
  const submitSurvey = useFinishSurvey(editor);
  const needsMassBasis = comparison && !errors.bdnMassT && errors.massBasis;
  const prompt = needsMassBasis ? "Choose air or vacuum to compare" : "Not compared yet";

  return (
    <StepScreen
      editor={editor}
      panel={<ReceivedPanel comparison={comparison} massBasis={massBasis} prompt={prompt} />}
      footer={<Button label="Finish survey" onPress={submitSurvey} />}
    >
      <EarlierStepBanner editor={editor} />
      <NumberField {...getFieldProps("bdnMassT", errors)} label="Delivery note quantity" unit="t" />
      <SegmentedField
        control={control}
        name="massBasis"
        label="The delivery note states its mass"
        hint="Your tanks are worked out the same way. The two differ by about 0.1 %."
        options={MASS_BASES}
      />
      <NumberField
        {...getFieldProps("consumedMassT", errors)}
        label="Consumed meanwhile"
        unit="t"
        hint="Only fuel that left the surveyed tanks between the two readings."
        selectTextOnFocus
      />
      {Math.abs(comparison?.differencePercent) > IMPLAUSIBLE_DIFFERENCE_PERCENT ? (
        <Banner
          tone="warning"
          message={`${formatTonnes(comparison.receivedMassT)} is far from the delivery note's ${formatTonnes(comparison.bdnMassT)}. Check that figure, your readings, and that no tank is left out.`}
        />
      ) : null}
      {comparison ? <ComparisonCard comparison={comparison} /> : null}
      <GroupCaption title="For the report (optional)" />
      <TextField
        {...getFieldProps("bdnNumber", errors)}
        label="Delivery note number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField
          {...getFieldProps("fuelGrade", errors)}
          label="Grade"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField {...getFieldProps("sulphurPercent", errors)} label="Sulphur" unit="%" isLast />
      </FieldRow>
    </StepScreen>
  );
}
