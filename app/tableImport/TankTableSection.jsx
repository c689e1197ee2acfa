import { StyleSheet } from "react-native";

import { formatTableText } from "@/src/calibration/tableText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import DeferredContent from "@/src/components/DeferredContent";
import FieldFrame from "@/src/components/fields/FieldFrame";
import InputBox from "@/src/components/fields/InputBox";
import Inline from "@/src/components/Inline";
import TextButton from "@/src/components/TextButton";
import { useSheets } from "@/src/hooks/useSheets";
import { useTableImport } from "@/src/hooks/useTableImport";

import EditRowButton from "./EditRowButton";
import SignQuestions from "./SignQuestions";
import TableCard from "./TableCard";
import TablePreview from "./TablePreview";
import { TABLE_INPUT_PROPS } from "./useTableEditing";

/** A native text input lays all of its text out again on each change. */
const MAX_EDITABLE_LENGTH = 4000;
export const TABLE_REMOVAL_MESSAGE = "Saving will delete this tank's sounding table.";

/** The tank form's table: the saved one, or typed or pasted rows. `tankTable` is from useTankTable. */
export default function TankTableSection({ tank, tankTable, isSubmitted }) {
  const { readPastedText } = useTableImport();
  const { openConfirmation } = useSheets();
  const { hasNoTable, source, table, changeSource, replaceText } = tankTable;
  const hasSavedTable = tank?.calibrationRowCount > 0;
  if (hasNoTable)
    return hasSavedTable ? <Banner tone="warning" message={TABLE_REMOVAL_MESSAGE} /> : null;

  if (!source) {
    return (
      <>
        <TableCard table={tank} />
        <Inline align="stretch">
          <Button
            variant="secondary"
            label="Edit rows"
            onPress={() => replaceText(formatTableText(tank))}
          />
          <Button variant="secondary" label="Replace table" onPress={() => replaceText("")} />
        </Inline>
      </>
    );
  }

  function guardTypedRows(discardRows) {
    if (!tankTable.hasTypedRows) return discardRows;
    return () =>
      openConfirmation({
        title: "Discard the rows you typed?",
        message: "They have not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        onConfirm: discardRows,
      });
  }

  const hasText = source.text.trim() !== "";
  const missingMessage = 'Paste or type the rows, or tick "No sounding table".';
  return (
    <>
      <Inline align="stretch">
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label="Paste table"
          onPress={guardTypedRows(async () => replaceText(await readPastedText()))}
        />
        {hasText ? (
          <Button
            variant="secondary"
            label="Clear"
            onPress={guardTypedRows(() => replaceText(""))}
          />
        ) : null}
      </Inline>
      {source.text.length <= MAX_EDITABLE_LENGTH ? (
        <FieldFrame
          label="Rows"
          hint="Type one row per line: level in cm, space, volume in m³."
          errorMessage={isSubmitted && !hasText ? missingMessage : undefined}
        >
          <InputBox
            {...TABLE_INPUT_PROPS}
            multiline
            label="Rows"
            placeholder={"0  2.40\n10  5.54"}
            value={source.text}
            onChangeText={tankTable.editText}
            hasError={isSubmitted && !hasText}
            style={styles.rows}
          />
        </FieldFrame>
      ) : (
        <EditRowButton source={source} onChange={changeSource} />
      )}
      {hasText ? (
        <>
          <SignQuestions
            signNames={table.signNames}
            signs={tankTable.signs}
            onChange={tankTable.setSigns}
          />
          <DeferredContent>
            <TablePreview
              source={source}
              table={table}
              warnings={tankTable.warnings}
              onChange={changeSource}
            />
          </DeferredContent>
        </>
      ) : null}
      {hasSavedTable ? (
        <TextButton
          label="Keep the saved table"
          onPress={guardTypedRows(() => changeSource(null))}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ rows: { maxHeight: 200 } });
