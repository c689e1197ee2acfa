import { certificateSchema, renewalStatusSchema } from "@/src/lib/certificateSchema";
import { sortByUrgency } from "@/src/lib/certificateStatus";
import { requireRecord } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";

import { createDocumentArchive } from "./documentArchive";
import { buildDocumentRow } from "./documentService";
import { runOwnerTransaction, selectOwnerVessel } from "./recordOwners";

/** A null `vesselId` marks a personal certificate. `reminders` is the reminder service. */
export function createCertificateService(dependencies, reminders) {
  const { database, createId } = dependencies;
  const archive = createDocumentArchive(dependencies);

  /** Returns the certificates of `vesselId` and the personal ones, most urgent first. */
  async function listCertificates(vesselId, today) {
    const rows = await database.selectRows(
      "SELECT * FROM certificates WHERE vesselId = ? OR vesselId IS NULL",
      [vesselId],
    );
    const vessel = await selectOwnerVessel(database, vesselId);
    const certificates = rows.map((row) => parseCertificateRow(row, row.vesselId ? vessel : null));
    return sortByUrgency(certificates, today);
  }

  async function getCertificate(certificateId) {
    const row = await database.selectRow("SELECT * FROM certificates WHERE id = ?", [
      certificateId,
    ]);
    requireRecord(row, "certificates", certificateId);
    return parseCertificateRow(row, await selectOwnerVessel(database, row.vesselId));
  }

  /** Returns the stored documents that can be the scan of a certificate of `vesselId`. */
  function listScanDocuments(vesselId) {
    return database.selectRows(
      `SELECT id, title FROM documents WHERE vesselId IS ? AND category = 'certificate'
       ORDER BY searchText`,
      [vesselId],
    );
  }

  async function createCertificate(vesselId, input) {
    return runSaveTransaction(vesselId, input, async (transaction, columns) => {
      const certificate = { id: createId(), vesselId, ...columns };
      await transaction.insertRow("certificates", certificate);
      return certificate;
    });
  }

  /** A scan that is replaced or removed stays among the documents. */
  async function updateCertificate(certificateId, input) {
    const { vesselId } = await getCertificate(certificateId);
    await runSaveTransaction(vesselId, input, (transaction, columns) =>
      transaction.updateRow("certificates", certificateId, columns),
    );
  }

  /** Validates `input`, and runs `writeRow(transaction, columns)` in one transaction with its scan. */
  async function runSaveTransaction(vesselId, input, writeRow) {
    const { scanFile, ...columns } = parseInput(certificateSchema, input);
    const result = scanFile
      ? await saveWithPickedScan({ vesselId, columns, scanFile }, writeRow)
      : await saveWithStoredScan({ vesselId, columns }, writeRow);
    await reminders.reconcileReminders();
    return result;
  }

  function saveWithPickedScan({ vesselId, columns, scanFile }, writeRow) {
    const scan = buildDocumentRow(dependencies, vesselId, {
      title: columns.title,
      category: "certificate",
    });
    return archive.runFileTransaction(
      { vesselId, pickedFile: scanFile },
      async (transaction, fileColumns) => {
        await transaction.insertRow("documents", { ...scan, ...fileColumns });
        return writeRow(transaction, { ...columns, documentId: scan.id });
      },
    );
  }

  function saveWithStoredScan({ vesselId, columns }, writeRow) {
    return runOwnerTransaction(database, vesselId, async (transaction) => {
      if (columns.documentId) await assertScanOwner(transaction, columns.documentId, vesselId);
      return writeRow(transaction, columns);
    });
  }

  async function setRenewalStatus(certificateId, status) {
    const changes = { renewalStatus: parseInput(renewalStatusSchema, status) };
    const { vesselId } = await getCertificate(certificateId);
    await runOwnerTransaction(database, vesselId, (transaction) =>
      transaction.updateRow("certificates", certificateId, changes),
    );
  }

  /** The scan stays among the documents. */
  async function deleteCertificate(certificateId) {
    const { vesselId } = await getCertificate(certificateId);
    await runOwnerTransaction(database, vesselId, (transaction) =>
      transaction.deleteRow("certificates", certificateId),
    );
    await reminders.reconcileReminders();
  }

  return {
    listCertificates,
    getCertificate,
    listScanDocuments,
    createCertificate,
    updateCertificate,
    setRenewalStatus,
    deleteCertificate,
  };
}

/** A scan shares its certificate's vesselId, so a personal scan never leaves with a vessel. */
async function assertScanOwner(transaction, documentId, vesselId) {
  const row = await transaction.selectRow(
    "SELECT id FROM documents WHERE id = ? AND vesselId IS ?",
    [documentId, vesselId],
  );
  requireRecord(row, "documents", documentId);
}

function parseCertificateRow(row, vessel) {
  return { ...row, vessel, reminderOn: row.reminderOn === 1 };
}
