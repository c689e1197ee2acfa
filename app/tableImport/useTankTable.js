import { useCallback, useMemo, useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import { splitLines } from "@/src/calibration/parsing/textLines";
import {
  findReferenceHeightCm,
  getStoredParts,
  isTableComplete,
  resolveTable,
} from "@/src/calibration/resolveTable";
import { findTableWarnings, suggestsLitres } from "@/src/calibration/tableRules";
import { createTableSource } from "@/src/calibration/tableSource";
import { formatFieldText, parseDecimal } from "@/src/lib/numbers";

/**
 * The sounding table of the tank `form`. `source` and `table` are null while the saved table of
 * `tank` stays. `changes` holds the table's part of the tank input, and is null while incomplete.
 */
export function useTankTable({ control, getValues, setValue }, tank) {
  const [source, setSource] = useState(() =>
    tank?.calibrationRowCount ? null : createTableSource(""),
  );
  const [signs, setSigns] = useState({});
  const [hasTypedRows, setHasTypedRows] = useState(false);
  const suggestedHeightRef = useRef("");
  const [hasNoTable, capacityM3, referenceHeightCm] = useWatch({
    control,
    name: ["hasNoTable", "capacityM3", "referenceHeightCm"],
  });
  const heightCm = source?.analysis.isByUllage ? parseDecimal(referenceHeightCm) : null;
  // The form asks for rows in cm and m³, and the entered capacity confirms their scale.
  const acceptsAssumedUnits =
    source?.analysis.assumedUnits.length > 0 &&
    !suggestsLitres(source.analysis.rows, parseDecimal(capacityM3));
  const table = useMemo(
    () =>
      source &&
      resolveTable(source.analysis, { ...signs, referenceHeightCm: heightCm, acceptsAssumedUnits }),
    [source, signs, heightCm, acceptsAssumedUnits],
  );

  const changeSource = useCallback(
    (nextSource) => {
      setSource(nextSource);
      setValue("hasNewRows", Boolean(nextSource?.text), { shouldDirty: true });

      // A suggested reference height follows its table. One that the user entered stays.
      if (!["", suggestedHeightRef.current].includes(getValues("referenceHeightCm"))) return;
      const heightText = formatFieldText(nextSource && findReferenceHeightCm(nextSource.analysis));
      suggestedHeightRef.current = heightText;
      setValue("referenceHeightCm", heightText, { shouldValidate: heightText !== "" });
    },
    [getValues, setValue],
  );

  /** Another table can follow other conventions, so no choice carries over. */
  function replaceText(text) {
    setSigns({});
    setHasTypedRows(false);
    changeSource(createTableSource(text));
  }

  function editText(text) {
    if (isSameTable(source.text, text)) changeSource(createTableSource(text, source.choices));
    else replaceText(text);
    setHasTypedRows(text.trim() !== "");
  }

  function buildChanges() {
    if (hasNoTable) return { calibration: [] };
    if (!table) return {};
    return isTableComplete(table) ? getStoredParts(table) : null;
  }

  return {
    hasNoTable,
    hasTypedRows,
    source,
    table,
    signs,
    warnings:
      table && !hasNoTable ? findTableWarnings(table, { capacityM3, referenceHeightCm }) : [],
    changes: buildChanges(),
    changeSource,
    replaceText,
    editText,
    setSigns,
  };
}

/** An edit leaves at least half of the shorter text's lines as they were; another table does not. */
function isSameTable(previousText, text) {
  const previousLines = new Set(splitLines(previousText).filter(Boolean));
  const lines = splitLines(text).filter(Boolean);
  const sharedCount = lines.filter((line) => previousLines.has(line)).length;
  return sharedCount > 0 && 2 * sharedCount >= Math.min(previousLines.size, lines.length);
}
