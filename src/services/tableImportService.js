import { readWorkbook } from "@/src/calibration/readWorkbook";
import { MAX_SOURCE_BYTES, SOURCE_SIZE_MESSAGE } from "@/src/calibration/tableRules";
import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { getFileExtension, removeFileExtension } from "@/src/lib/fileNames";

import { insertTank, updateTankRow } from "./tankRows";
import { runVesselTransaction } from "./vesselTransaction";

const WORKBOOK_EXTENSIONS = ["xlsx", "xlsm", "xls", "ods"];
const TEXT_EXTENSIONS = ["csv", "tsv", "txt", "prn"];
const DEFAULT_SHEET_NAME_PATTERN = /^sheet ?1$/i;
const FILE_TYPE_MESSAGE =
  "Bedplate reads CSV, TSV, text and Excel files. From a PDF, copy the table's text and paste it.";
const WORKBOOK_MESSAGE = "This workbook is damaged or protected by a password.";

export function createTableImportService({ database, clock, createId, clipboard, files, pickers }) {
  async function readPastedText() {
    const text = await clipboard.readText();
    if (text.trim() !== "" && text.length <= MAX_SOURCE_BYTES) return text;
    throw new UserFacingError(`Clipboard text of length ${text.length} is blank or too long`, {
      code: "invalidInput",
      userMessage: text.trim()
        ? SOURCE_SIZE_MESSAGE
        : "Nothing to paste. Copy the table's rows first.",
    });
  }

  /** Returns `{ name, text }` per picked file or sheet, or `{ name, errorMessage }`. */
  async function pickTableTexts() {
    // Android reports CSV files under many MIME types, so the picker is not filtered.
    const pickedFiles = await pickers.pickDocuments();
    try {
      const tableTexts = [];
      for (const pickedFile of pickedFiles) tableTexts.push(...(await readTableTexts(pickedFile)));
      return tableTexts;
    } finally {
      await Promise.all(pickedFiles.map(({ uri }) => files.deleteFile(uri)));
    }
  }

  async function readTableTexts({ uri, name }) {
    const extension = getFileExtension(name);
    const isText = TEXT_EXTENSIONS.includes(extension);
    if (!isText && !WORKBOOK_EXTENSIONS.includes(extension)) {
      return [{ name, errorMessage: FILE_TYPE_MESSAGE }];
    }
    if ((await files.getFileSize(uri)) > MAX_SOURCE_BYTES) {
      return [{ name, errorMessage: SOURCE_SIZE_MESSAGE }];
    }
    const bytes = await files.readBytes(uri);
    if (!isText) return readSheets(name, bytes);
    return [{ name: removeFileExtension(name), text: new TextDecoder().decode(bytes) }];
  }

  /** Each of `entries` is `{ tankId, input }`; a null `tankId` creates a tank. All save, or none. */
  function importTanks(vesselId, entries) {
    return runVesselTransaction(database, vesselId, async (transaction) => {
      for (const { tankId, input } of entries) {
        if (tankId === null) {
          await insertTank(transaction, { clock, createId, vesselId, input });
          continue;
        }
        const tank = await transaction.selectRow(
          "SELECT * FROM tanks WHERE id = ? AND vesselId = ?",
          [tankId, vesselId],
        );
        await updateTankRow(transaction, {
          vesselId,
          tankId,
          input: { ...requireRecord(tank, "tanks", tankId), ...input },
        });
      }
    });
  }

  return { readPastedText, pickTableTexts, importTanks };
}

function readSheets(fileName, bytes) {
  const sheets = readWorkbook(bytes);
  if (!sheets) return [{ name: fileName, errorMessage: WORKBOOK_MESSAGE }];
  return sheets.map(({ name, text }) => ({
    name: DEFAULT_SHEET_NAME_PATTERN.test(name) ? removeFileExtension(fileName) : name,
    text,
  }));
}
