import { useNavigation } from "@react-navigation/native";

import { findRepeatedTankName } from "@/src/calibration/importDrafts";
import { showToast } from "@/src/components/toast";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useSheets } from "@/src/hooks/useSheets";
import { useTableImport } from "@/src/hooks/useTableImport";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { formatCount } from "@/src/lib/text";

/** Returns the handler that saves `drafts`. It asks first about warnings and replaced tables. */
export function useImportAction(drafts) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const guardWrite = useWriteGuard();
  const runUnguarded = useDiscardGuard(drafts.length > 0);
  const { openConfirmation } = useSheets();
  const { importTanks } = useTableImport();
  const evaluations = drafts.map(({ evaluation }) => evaluation);

  function saveDrafts() {
    return runUnguarded(async () => {
      await importTanks(
        vessel.id,
        evaluations.map(({ entry }) => entry),
      );
      showToast(`${formatCount(drafts.length, "table")} imported.`);
      navigation.goBack();
    });
  }

  return guardWrite(async () => {
    const errorMessage = describeImportError(evaluations);
    const notices = listNotices(evaluations);
    if (errorMessage) {
      showToast(errorMessage, { tone: "danger" });
    } else if (notices.length > 0) {
      openConfirmation({
        title: "Check before you import",
        message: notices.join("\n\n"),
        confirmLabel: "Import",
        confirmVariant: "primary",
        onConfirm: saveDrafts,
      });
    } else {
      await saveDrafts();
    }
  });
}

function describeImportError(evaluations) {
  const incomplete = evaluations.find(({ entry }) => entry === null);
  if (!incomplete) {
    const repeatedName = findRepeatedTankName(evaluations);
    return repeatedName && `Two tables are for ${repeatedName}. Change one, or leave it out.`;
  }
  const { values, table, fieldErrors } = incomplete;
  const question =
    table.unitQuestions.length > 0 ? "Choose its units." : "Choose the sign at the top.";
  const reason = table.errors[0]?.message ?? Object.values(fieldErrors)[0] ?? question;
  return values.name.trim() ? `${values.name} is not ready. ${reason}` : reason;
}

function listNotices(evaluations) {
  const notices = evaluations.flatMap(({ values, warnings }) =>
    warnings.map((warning) => `${values.name}: ${warning}`),
  );
  const replacedNames = evaluations
    .filter(({ tank }) => tank?.calibrationRowCount > 0)
    .map(({ tank }) => tank.name);
  if (replacedNames.length === 0) return notices;
  const noun = replacedNames.length === 1 ? "table" : "tables";
  return [`The ${noun} of ${replacedNames.join(", ")} will be replaced.`, ...notices];
}
