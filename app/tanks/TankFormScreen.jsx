import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import CheckField from "@/src/components/fields/CheckField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import SectionHeading from "@/src/components/SectionHeading";
import { showToast } from "@/src/components/toast";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useSheets } from "@/src/hooks/useSheets";
import { useTank, useTankMutations, useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatFieldText } from "@/src/lib/numbers";
import { createUniqueTankSchema, getDefaultIoppSection } from "@/src/lib/tankSchema";

import TankTableSection, { TABLE_REMOVAL_MESSAGE } from "../tableImport/TankTableSection";
import { useTankTable } from "../tableImport/useTankTable";
import TankFields from "./TankFields";

/** Route params: `{ tankId }` to edit a tank, or an optional `{ content }` to add one. */
export default function TankFormScreen({ route }) {
  const { tankId, content = null } = route.params ?? {};
  return tankId ? <SavedTankForm tankId={tankId} /> : <TankForm content={content} />;
}

function SavedTankForm({ tankId }) {
  const tankQuery = useTank(tankId);
  return (
    <QueryScreen query={tankQuery} title="Edit tank">
      {(tank) => <TankForm tank={tank} content={tank.content} />}
    </QueryScreen>
  );
}

function TankForm({ tank, content }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const guardWrite = useWriteGuard();
  const { openConfirmation } = useSheets();
  const { createTank, updateTank } = useTankMutations();
  const { data: tanks = [] } = useTanks(vessel.id);
  const form = useRecordForm({
    schema: createUniqueTankSchema(tanks, tank?.id),
    defaultValues: buildFormValues(tank, content),
    onSubmit: submitTank,
  });
  const tankTable = useTankTable(form, tank);

  async function submitTank(values) {
    if (!tankTable.changes) {
      showToast("The sounding table is not ready. Check what is marked in red.", {
        tone: "danger",
      });
      return;
    }
    const confirmation = buildConfirmation(tank, tankTable);
    if (confirmation) {
      openConfirmation({
        ...confirmation,
        onConfirm: () => form.runUnguarded(() => saveTank(values)),
      });
      return;
    }
    await saveTank(values);
  }

  async function saveTank(values) {
    const input = { ...values, ...tankTable.changes };
    await (tank ? updateTank(tank.id, input) : createTank(vessel.id, input));
    showToast("Tank saved.");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={tank ? "Edit tank" : "New tank"}
      subtitle={vessel.name}
      footer={<Button label="Save tank" onPress={guardWrite(form.submitForm)} />}
    >
      <ReadOnlyBanner />
      <TankFields form={form} tank={tank} />
      <SectionHeading title="Sounding table" />
      <CheckField
        control={form.control}
        name="hasNoTable"
        label="No sounding table"
        hint="The gauge reads the volume directly."
      />
      <TankTableSection
        tank={tank}
        tankTable={tankTable}
        isSubmitted={form.formState.isSubmitted}
      />
    </FormScreen>
  );
}

function buildConfirmation(tank, { hasNoTable, warnings }) {
  if (hasNoTable && tank?.calibrationRowCount > 0) {
    return {
      title: "Delete the sounding table?",
      message: TABLE_REMOVAL_MESSAGE,
      confirmLabel: "Delete and save",
    };
  }
  if (warnings.length === 0) return null;
  return {
    title: "Is this the right table?",
    message: warnings.join("\n\n"),
    confirmLabel: "Save anyway",
    cancelLabel: "Check again",
    confirmVariant: "primary",
  };
}

function buildFormValues(tank, content) {
  return {
    name: tank?.name ?? "",
    content,
    ioppSection: tank ? tank.ioppSection : getDefaultIoppSection(content),
    ioppRef: tank?.ioppRef ?? "",
    capacityM3: formatFieldText(tank?.capacityM3),
    mode: tank?.mode ?? "sounding",
    referenceHeightCm: formatFieldText(tank?.referenceHeightCm),
    openingQuantityM3: "",
    hasNoTable: tank?.calibrationRowCount === 0,
    // The rows stay outside the form, which copies its values; this flag makes it dirty for them.
    hasNewRows: false,
  };
}
