import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import CheckRow from "@/src/components/CheckRow";
import FieldRow from "@/src/components/fields/FieldRow";
import TextField from "@/src/components/fields/TextField";
import GroupCaption from "@/src/components/GroupCaption";
import RowGroup from "@/src/components/RowGroup";
import { formatNumber } from "@/src/lib/numbers";
import { formatCapacity } from "@/src/lib/tankBalance";
import { getTankContent } from "@/src/lib/tankContents";
import { joinDetails } from "@/src/lib/text";

import { useCalculatorForm } from "../../calculations/useCalculatorForm";
import { describeTypedReading } from "./describeTypedReading";
import StepScreen from "./StepScreen";

export default function SetupStep({ editor }) {
  const { tanks: selectedTanks, ...details } = editor.inputs.setup;
  const { setup, deletedTanks, problems } = editor.evaluation;
  const { errors } = setup;
  const { getFieldProps } = useCalculatorForm(details, editor.updateStep);

  const footer = (
    <Button
      label="Go to opening readings"
      isDisabled={selectedTanks.length === 0}
      onPress={() => editor.setStep("opening")}
    />
  );
  return (
    <StepScreen editor={editor} footer={footer}>
      {deletedTanks.length > 0 ? <Banner tone="danger" message={problems[0].message} /> : null}
      <TextField
        {...getFieldProps("port", errors)}
        label="Port or place"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField
          {...getFieldProps("supplierName", errors)}
          label="Supplier"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          {...getFieldProps("bargeName", errors)}
          label="Barge or terminal"
          autoCapitalize="words"
          autoCorrect={false}
          isLast
        />
      </FieldRow>
      <TankSelection editor={editor} />
    </StepScreen>
  );
}

/** An unticked tank keeps its readings, so a tap by mistake loses nothing. */
function TankSelection({ editor: { survey, inputs, evaluation, updateStep } }) {
  const selectedTanks = inputs.setup.tanks;
  const contents = new Set(evaluation.opening.rows.map((row) => row.tank.content));

  function renderTank({ id, name }, subtitle) {
    const otherTanks = selectedTanks.filter((tank) => tank.id !== id);
    return (
      <CheckRow
        key={id}
        title={name}
        subtitle={subtitle}
        isChecked={otherTanks.length < selectedTanks.length}
        onChange={(isChecked) =>
          updateStep({ tanks: isChecked ? [...otherTanks, { id, name }] : otherTanks })
        }
      />
    );
  }

  return (
    <>
      <GroupCaption title="Tanks to survey" summary={`${selectedTanks.length} chosen`} />
      <AppText variant="secondary">
        Choose every tank that can take this delivery, and any that you transfer to or from
        meanwhile.
      </AppText>
      <RowGroup>
        {evaluation.deletedTanks.map((tank) => renderTank(tank, describeDeletedTank(tank, inputs)))}
        {survey.tanks.map((tank) => renderTank(tank, describeTank(tank)))}
      </RowGroup>
      {contents.size > 1 ? (
        <Banner
          tone="warning"
          message="These tanks hold different grades, and the survey adds them up. Make one survey for each delivery note."
        />
      ) : null}
    </>
  );
}

function describeTank({ content, balanceM3, capacityM3 }) {
  return joinDetails([
    getTankContent(content).label,
    balanceM3 === null
      ? "not sounded"
      : `${formatNumber(balanceM3, 3)} of ${formatCapacity(capacityM3)}`,
  ]);
}

function describeDeletedTank({ id }, { opening, closing }) {
  return [
    "Deleted tank",
    `Opening: ${describeTypedReading(opening.readings[id])}`,
    `Closing: ${describeTypedReading(closing.readings[id])}`,
  ].join("\n");
}
