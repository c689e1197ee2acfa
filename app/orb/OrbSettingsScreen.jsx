import Button from "@/src/components/Button";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import SectionHeading from "@/src/components/SectionHeading";
import { showToast } from "@/src/components/toast";
import { useOrbMutations, useOrbSettings } from "@/src/hooks/useOrb";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatFieldText } from "@/src/lib/numbers";
import { formatUnambiguousFieldText } from "@/src/lib/thousandsSeparator";
import { orbSettingsSchema } from "@/src/orb/settingsSchema";

const TITLE = "ORB settings";
const TIME_BASES = [
  { value: "UTC", label: "UTC" },
  { value: "LT", label: "Local time" },
];

export default function OrbSettingsScreen({ navigation }) {
  const vessel = useActiveVessel();
  return (
    <QueryScreen query={useOrbSettings(vessel.id)} title={TITLE}>
      {(settings) => (
        <SettingsForm vessel={vessel} settings={settings} onSaved={navigation.goBack} />
      )}
    </QueryScreen>
  );
}

function SettingsForm({ vessel, settings, onSaved }) {
  const { saveSettings } = useOrbMutations();
  const guardWrite = useWriteGuard();
  const { control, submitForm } = useRecordForm({
    schema: orbSettingsSchema,
    defaultValues: {
      timeBasis: settings.timeBasis,
      separatorRateM3PerH: formatFieldText(settings.separatorRateM3PerH),
      incineratorRateLPerH: formatUnambiguousFieldText(settings.incineratorRateLPerH),
      boilerRateLPerH: formatUnambiguousFieldText(settings.boilerRateLPerH),
    },
    onSubmit: async (values) => {
      await saveSettings(vessel.id, values);
      showToast("ORB settings saved.");
      onSaved();
    },
  });

  return (
    <FormScreen
      title={TITLE}
      subtitle={vessel.name}
      footer={<Button label="Save settings" onPress={guardWrite(submitForm)} />}
    >
      <ReadOnlyBanner />
      <SegmentedField
        control={control}
        name="timeBasis"
        label="Times in the book"
        options={TIME_BASES}
        hint="Local time follows this phone's time zone. Saved entries keep their times."
      />
      <SectionHeading title="Equipment ratings" />
      <NumberField
        control={control}
        name="separatorRateM3PerH"
        label="Oily water separator"
        unit="m³/h"
        hint="Maximum throughput, from section 2 of the IOPP Supplement."
      />
      <NumberField
        control={control}
        name="incineratorRateLPerH"
        label="Incinerator"
        unit="L/h"
        hint="Sludge rate, from the manual. If it gives kg/h, divide by the sludge's density in kg/L."
      />
      <NumberField
        control={control}
        name="boilerRateLPerH"
        label="Boiler"
        unit="L/h"
        hint="Only if the boiler burns sludge. A blank rating is not checked."
        isLast
      />
    </FormScreen>
  );
}
