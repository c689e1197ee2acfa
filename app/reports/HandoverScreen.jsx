import { useWatch } from "react-hook-form";

import Button from "@/src/components/Button";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import ListRow from "@/src/components/ListRow";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import { showToast } from "@/src/components/toast";
import { useToday } from "@/src/hooks/useClock";
import { useProfile } from "@/src/hooks/useProfile";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useHandoverCounts } from "@/src/hooks/useReports";
import { useActiveVessel } from "@/src/hooks/useVessels";
import {
  describeSizeError,
  HANDOVER_SECTION_IDS,
  handoverOptionsSchema,
} from "@/src/reports/handover/handoverOptions";

import HandoverPeriodFields, { buildDefaultPeriod } from "./HandoverPeriodFields";
import HandoverSectionField from "./HandoverSectionField";

export default function HandoverScreen({ navigation }) {
  return (
    <QueryScreen query={useProfile()} title="Handover">
      {(profile) => <HandoverForm profile={profile} navigation={navigation} />}
    </QueryScreen>
  );
}

function HandoverForm({ profile, navigation }) {
  const vessel = useActiveVessel();
  const today = useToday();
  const { control, getValues, setValue, reset, submitForm } = useRecordForm({
    schema: handoverOptionsSchema,
    defaultValues: buildFormValues(profile, today),
    onSubmit: (options) => {
      // Previewed values are no longer unsaved changes, so leaving afterwards does not ask.
      reset(getValues());
      navigation.navigate("HandoverPreview", { vesselId: vessel.id, options });
    },
  });
  const [startDay, endDay] = useWatch({ control, name: ["startDay", "endDay"] });
  const period = { startDay, endDay };
  const countsQuery = useHandoverCounts(vessel.id, period);

  function openPreview() {
    const sizeError = describeSizeError(countsQuery.data ?? {}, getValues("sectionIds"));
    return sizeError ? showToast(sizeError, { tone: "danger" }) : submitForm();
  }

  return (
    <FormScreen
      title="Handover"
      subtitle={vessel.name}
      footer={
        <Button label="Preview handover" icon="document-text-outline" onPress={openPreview} />
      }
    >
      <SectionHeading title="Period" />
      <HandoverPeriodFields control={control} period={period} setValue={setValue} />

      <SectionHeading title="Engineers and place" />
      <TextField
        control={control}
        name="outgoingName"
        label="Handed over by"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="outgoingRank" label="Rank" autoCapitalize="words" />
      <TextField
        control={control}
        name="relieverName"
        label="Taken over by"
        hint="Leave a name blank to write it in when you sign."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="port"
        label="Port or position"
        autoCapitalize="words"
        isLast
      />

      <HandoverSectionField control={control} countsQuery={countsQuery} />

      <SectionHeading title="For your reliever" />
      <RowGroup>
        <ListRow
          icon="boat-outline"
          title="Vessel file"
          subtitle="Pass on this vessel's tanks, machinery and records, to open in Bedplate."
          onPress={() => navigation.navigate("VesselExport", { vesselId: vessel.id })}
        />
      </RowGroup>
    </FormScreen>
  );
}

function buildFormValues(profile, today) {
  return {
    ...buildDefaultPeriod(today),
    sectionIds: HANDOVER_SECTION_IDS,
    outgoingName: profile.name ?? "",
    outgoingRank: profile.rank ?? "",
    relieverName: "",
    port: "",
  };
}
