import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import { showToast } from "@/src/components/toast";
import { useMachine, useMachineryMutations } from "@/src/hooks/useMachinery";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { getMachineryCategory, MACHINERY_CATEGORIES } from "@/src/lib/machineryCategories";
import { machinerySchema } from "@/src/lib/machinerySchema";
import { formatUnambiguousFieldText } from "@/src/lib/thousandsSeparator";

const NAME_INPUT_PROPS = { autoCapitalize: "words", autoCorrect: false };
const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false };

/** Route params: `{ machineryId }` to edit a machine, or `{ category? }` to add one. */
export default function MachineFormScreen({ route }) {
  const { machineryId, category } = route.params ?? {};
  return machineryId ? (
    <SavedMachineForm machineryId={machineryId} />
  ) : (
    <MachineForm machine={{ category }} />
  );
}

function SavedMachineForm({ machineryId }) {
  const machineQuery = useMachine(machineryId);
  return (
    <QueryScreen query={machineQuery} title="Edit machine">
      {(machine) => <MachineForm machine={machine} />}
    </QueryScreen>
  );
}

/** A `machine` without an `id` holds the initial values of a new one. */
function MachineForm({ machine }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const { createMachine, updateMachine } = useMachineryMutations();
  const { control, submitForm } = useRecordForm({
    schema: machinerySchema,
    defaultValues: buildFormValues(machine),
    onSubmit: async (values) => {
      await (machine.id ? updateMachine(machine.id, values) : createMachine(vessel.id, values));
      showToast(`Saved under ${getMachineryCategory(values.category).groupLabel}.`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={machine.id ? "Edit machine" : "New machine"}
      subtitle={vessel.name}
      footer={<Button label="Save machine" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="Only the name and the category are required."
        {...NAME_INPUT_PROPS}
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={MACHINERY_CATEGORIES}
      />
      <FieldRow>
        <TextField control={control} name="make" label="Make" {...NAME_INPUT_PROPS} />
        <TextField control={control} name="model" label="Model" {...CODE_INPUT_PROPS} />
      </FieldRow>
      <TextField control={control} name="serial" label="Serial number" {...CODE_INPUT_PROPS} />
      <FieldRow>
        <NumberField control={control} name="powerKw" label="Rated power" unit="kW" />
        <NumberField control={control} name="rpm" label="Rated speed" unit="rpm" />
      </FieldRow>
      <NumberField control={control} name="runningHours" label="Running hours" unit="h" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

function buildFormValues(machine) {
  return {
    name: machine.name ?? "",
    category: machine.category ?? null,
    make: machine.make ?? "",
    model: machine.model ?? "",
    serial: machine.serial ?? "",
    powerKw: formatUnambiguousFieldText(machine.powerKw),
    rpm: formatUnambiguousFieldText(machine.rpm),
    runningHours: formatUnambiguousFieldText(machine.runningHours),
    notes: machine.notes ?? "",
  };
}
