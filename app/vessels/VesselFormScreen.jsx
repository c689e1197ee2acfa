import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import { showToast } from "@/src/components/toast";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useVessel, useVesselMutations } from "@/src/hooks/useVessels";
import { formatUnambiguousFieldText } from "@/src/lib/thousandsSeparator";
import { VESSEL_TYPES, vesselSchema } from "@/src/lib/vesselSchema";

const TYPE_OPTIONS = VESSEL_TYPES.map((type) => ({ value: type, label: type }));

/** Route params: `{ vesselId }` to edit a vessel, or none to add one. */
export default function VesselFormScreen({ route }) {
  const vesselId = route.params?.vesselId;
  return vesselId ? <SavedVesselForm vesselId={vesselId} /> : <VesselForm />;
}

function SavedVesselForm({ vesselId }) {
  const vesselQuery = useVessel(vesselId);
  return (
    <QueryScreen query={vesselQuery} title="Edit vessel">
      {(vessel) => <VesselForm vessel={vessel} />}
    </QueryScreen>
  );
}

function VesselForm({ vessel }) {
  const navigation = useNavigation();
  const { createVessel, updateVessel } = useVesselMutations();
  const { control, submitForm } = useRecordForm({
    schema: vesselSchema,
    defaultValues: buildFormValues(vessel),
    onSubmit: async (values) => {
      await (vessel ? updateVessel(vessel.id, values) : createVessel(values));
      showToast("Vessel saved.");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={vessel ? "Edit vessel" : "New vessel"}
      footer={<Button label="Save vessel" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Vessel name"
        autoCapitalize="words"
        autoCorrect={false}
        hint="Only the name is required."
      />
      <FieldRow>
        <NumberField control={control} name="imo" label="IMO number" inputMode="numeric" />
        <NumberField control={control} name="grossTonnage" label="Gross tonnage" unit="GT" />
      </FieldRow>
      <SelectField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField control={control} name="flag" label="Flag" autoCapitalize="words" />
      <TextField
        control={control}
        name="mainEngineSummary"
        label="Main engine"
        hint="Make, type and rating, as you want it on a handover."
        autoCorrect={false}
        isLast
      />
    </FormScreen>
  );
}

function buildFormValues(vessel) {
  return {
    name: vessel?.name ?? "",
    imo: vessel?.imo ?? "",
    type: vessel?.type ?? null,
    flag: vessel?.flag ?? "",
    grossTonnage: formatUnambiguousFieldText(vessel?.grossTonnage),
    mainEngineSummary: vessel?.mainEngineSummary ?? "",
  };
}
