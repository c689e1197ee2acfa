import { useMemo } from "react";

import {
  buildTransferResult,
  describeIoppRefusal,
  evaluateTransfer,
  listTransferWarnings,
  TRANSFER_KIND,
  TRANSFER_NOTES,
} from "@/src/calculators/fuelQuantity/transfer";
import Banner from "@/src/components/Banner";
import DeferredContent from "@/src/components/DeferredContent";
import NumberField from "@/src/components/fields/NumberField";
import SelectField from "@/src/components/fields/SelectField";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { NAME_MAX_LENGTH } from "@/src/lib/schemas";
import { buildTankOption } from "@/src/lib/tankContents";

import CalculatorFrame from "./CalculatorFrame";
import { TransferFooter, TransferStatus } from "./TransferActions";
import TransferBalances from "./TransferBalances";
import { useCalculationSaving } from "./useCalculationSaving";
import { useCalculatorForm } from "./useCalculatorForm";

export const TRANSFER_TITLE = "Internal transfer";
const BLANK_VALUES = { sourceTankId: null, destinationTankId: null, quantityM3: "", title: "" };

/** `tanks` have their balances before the transfer, which differ from `currentTanks` once it is recorded. */
export default function TransferCalculator({
  tanks,
  currentTanks,
  areTanksLoaded,
  calculation,
  onSaved,
}) {
  const form = useCalculatorForm({ ...BLANK_VALUES, ...calculation?.inputs });
  const { errors, transfer } = evaluateTransfer(tanks, form.values);
  const result = transfer && buildTransferResult(transfer);
  const saving = useCalculationSaving({
    kind: TRANSFER_KIND,
    defaultTitle: buildDefaultTitle(transfer),
    form,
    result,
    areTanksLoaded,
    calculation,
    onSaved,
  });
  const tankOptions = useMemo(() => tanks.map(buildTankOption), [tanks]);

  // A copy is not recorded, so it starts from the current balances.
  function saveAsNew() {
    const copy = evaluateTransfer(currentTanks, form.values).transfer;
    return saving.saveAsNew(buildTransferResult(copy).outputs);
  }

  return (
    <CalculatorFrame
      title={TRANSFER_TITLE}
      form={form}
      saving={saving}
      panel={buildPanel(transfer)}
      steps={result?.steps}
      notes={TRANSFER_NOTES}
      savedSummary={calculation && describeSavedBalances(calculation.outputs)}
      footer={<TransferFooter transfer={transfer} saving={{ ...saving, saveAsNew }} />}
    >
      <TransferStatus transfer={transfer} saving={saving} />
      <SelectField
        {...form.getFieldProps("sourceTankId", errors)}
        label="From tank"
        options={tankOptions}
      />
      <SelectField
        {...form.getFieldProps("destinationTankId", errors)}
        label="To tank"
        options={tankOptions}
      />
      <NumberField
        {...form.getFieldProps("quantityM3", errors)}
        label="Quantity"
        unit="m³"
        isLast
      />
      <DeferredContent>{transfer ? <TransferOutcome transfer={transfer} /> : null}</DeferredContent>
    </CalculatorFrame>
  );
}

function TransferOutcome({ transfer }) {
  const ioppRefusal = describeIoppRefusal(transfer);
  return (
    <>
      {listTransferWarnings(transfer).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {ioppRefusal ? <Banner icon="book-outline" message={ioppRefusal} /> : null}
      <TransferBalances transfer={transfer} />
    </>
  );
}

function buildDefaultTitle(transfer) {
  if (!transfer) return TRANSFER_TITLE;
  const title = `${transfer.source.tank.name} to ${transfer.destination.tank.name}`;
  return title.length <= NAME_MAX_LENGTH ? title : TRANSFER_TITLE;
}

function describeSavedBalances({ sourceAfterM3, destinationAfterM3 }) {
  const [sourceText, destinationText] = [sourceAfterM3, destinationAfterM3].map((volumeM3) =>
    volumeM3 === null ? "not sounded" : formatQuantity(volumeM3, "m³", 3),
  );
  return `Saved as: source tank ${sourceText}, receiving tank ${destinationText}.`;
}

function buildPanel(transfer) {
  const afterM3 = transfer?.destination.afterM3 ?? null;
  const freeVolumeM3 = afterM3 === null ? null : transfer.destination.tank.capacityM3 - afterM3;
  const capacityDetail =
    freeVolumeM3 < 0
      ? { label: "Over capacity by", value: formatQuantity(-freeVolumeM3, "m³", 3) }
      : { label: "Room left in it", value: formatQuantity(freeVolumeM3, "m³", 3) };
  return {
    label: "Receiving tank after",
    value: formatNumber(afterM3, 3),
    unit: "m³",
    caption: transfer && afterM3 === null ? "Not sounded" : undefined,
    details: [
      capacityDetail,
      { label: "Source tank after", value: formatQuantity(transfer?.source.afterM3, "m³", 3) },
    ],
  };
}
