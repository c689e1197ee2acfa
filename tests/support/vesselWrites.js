import { createTestLogEntry, createTestMachine, createTestNote } from "./logbookRecords";
import { addOfficer, buildEvaporation, saveEntry } from "./orbWorkspace";
import {
  buildRoundDraft,
  buildSurveyInputs,
  finishTestSurvey,
  startTestSurvey,
} from "./surveyFixtures";
import { createPickedFile } from "./testPickers";
import { createTestCertificate, createTestDocument } from "./testRecords";
import { createTestWorkList, PARTLY_DONE_TASKS } from "./testWorkLists";
import { createTestTank, setEntitlement } from "./testWorkspace";
import { buildTransferRecord, createTransferVessel, recordTestTransfer } from "./transferFixtures";

/** A vessel with a record for each of VESSEL_WRITES to change. */
export async function createPopulatedVessel() {
  const transferVessel = await createTransferVessel();
  const workspace = {
    ...transferVessel,
    tanks: [transferVessel.storageTank, transferVessel.settlingTank],
  };
  const { services } = workspace;
  await setEntitlement(workspace, { orbUnlocked: true });
  const unusedTank = await createTestTank(workspace, { name: "Unused", openingQuantityM3: 1 });
  const sludgeTank = await createTestTank(workspace, {
    content: "sludge",
    ioppSection: "3.1",
    openingQuantityM3: 9,
  });
  const orbInput = addOfficer(buildEvaporation({ tankId: sludgeTank.id }, 1));
  const transcribedEntry = await saveEntry(workspace, orbInput);
  await services.orbEntries.markTranscribed(transcribedEntry.id);
  const resolvedEntry = await createTestLogEntry(workspace, { kind: "outstanding" });
  await services.logbook.resolveEntry(resolvedEntry.id);

  return {
    ...workspace,
    resolvedEntry,
    unusedTank,
    openingEvent: (
      await services.soundings.listTankEvents(unusedTank.id, { limit: 1, offset: 0 })
    )[0],
    transfer: await recordTestTransfer(workspace),
    transferInput: await buildTransferRecord(workspace, { quantityM3: "2" }),
    orbInput,
    orbDraft: await saveEntry(workspace, orbInput),
    transcribedEntry,
    machine: await createTestMachine(workspace),
    entry: await createTestLogEntry(workspace, { kind: "outstanding" }),
    note: await createTestNote(workspace),
    workList: await createTestWorkList(workspace, PARTLY_DONE_TASKS),
    document: await createTestDocument(workspace),
    certificate: await createTestCertificate(workspace),
    finishedSurvey: await finishTestSurvey(workspace),
    openSurvey: await startTestSurvey(workspace),
    pickedFile: createPickedFile(workspace.adapters.files, { name: "scan.pdf", content: "%PDF" }),
  };
}

/** Builds valid arguments for each service method that writes a vessel's records. */
export const VESSEL_WRITES = {
  "vessels.updateVessel": ({ vesselId }) => [vesselId, { name: "Renamed" }],
  "tanks.createTank": ({ vesselId, unusedTank }) => [
    vesselId,
    { ...unusedTank, name: "New", openingQuantityM3: 2 },
  ],
  "tanks.updateTank": ({ unusedTank }) => [unusedTank.id, { ...unusedTank, calibration: [] }],
  "tanks.deleteTank": ({ unusedTank }) => [unusedTank.id],
  "tableImport.importTanks": ({ vesselId, unusedTank }) => [
    vesselId,
    [
      { tankId: null, input: { ...unusedTank, name: "New" } },
      { tankId: unusedTank.id, input: { calibration: [] } },
    ],
  ],
  "soundings.recordSounding": ({ unusedTank }) => [
    unusedTank.id,
    { mode: "sounding", readingCm: 5 },
  ],
  "soundings.deleteSounding": ({ openingEvent }) => [openingEvent.id],
  "soundingRounds.saveDraft": (vessel) => [vessel.vesselId, buildRoundDraft(vessel, ["5"])],
  "soundingRounds.saveRound": (vessel) => [vessel.vesselId, buildRoundDraft(vessel, ["5", "6"])],
  "soundingRounds.setTankOrder": ({ vesselId, tanks }) => [vesselId, [tanks[1].id, tanks[0].id]],
  "bunkerSurveys.createSurvey": ({ vesselId }) => [vesselId],
  "bunkerSurveys.saveDraft": (vessel) => [
    vessel.openSurvey.id,
    buildSurveyInputs(vessel, { setup: { port: "Busan" } }),
  ],
  "bunkerSurveys.finishSurvey": ({ openSurvey }) => [openSurvey.id, openSurvey.inputs],
  "bunkerSurveys.reopenSurvey": ({ finishedSurvey }) => [finishedSurvey.id],
  "bunkerSurveys.deleteSurvey": ({ finishedSurvey }) => [finishedSurvey.id],
  "calculations.createCalculation": ({ vesselId, transferInput }) => [
    vesselId,
    transferInput,
    { recordsTransfer: true },
  ],
  "calculations.updateCalculation": ({ transfer, transferInput }) => [transfer.id, transferInput],
  "calculations.deleteCalculation": ({ transfer }) => [transfer.id],
  "orbBook.saveSettings": ({ vesselId }) => [vesselId, { timeBasis: "LT" }],
  "orbEntries.createEntry": ({ vesselId, orbInput }) => [vesselId, orbInput, { isConfirmed: true }],
  "orbEntries.updateEntry": ({ orbDraft, orbInput }) => [
    orbDraft.id,
    { ...orbInput, quantityM3: 2 },
    { isConfirmed: true },
  ],
  "orbEntries.deleteEntry": ({ orbDraft }) => [orbDraft.id],
  "orbEntries.markTranscribed": ({ orbDraft }) => [orbDraft.id],
  "orbEntries.returnToDraft": ({ transcribedEntry }) => [transcribedEntry.id],
  "machinery.createMachine": ({ vesselId, machine }) => [vesselId, machine],
  "machinery.updateMachine": ({ machine }) => [machine.id, { ...machine, make: "Yanmar" }],
  "machinery.setRunningHours": ({ machine }) => [machine.id, 100],
  "machinery.deleteMachine": ({ machine }) => [machine.id],
  "logbook.createEntry": ({ vesselId, entry }) => [vesselId, entry],
  "logbook.updateEntry": ({ entry }) => [entry.id, { ...entry, text: "Changed" }],
  "logbook.resolveEntry": ({ entry }) => [entry.id],
  "logbook.reopenEntry": ({ resolvedEntry }) => [resolvedEntry.id],
  "logbook.deleteEntry": ({ entry }) => [entry.id],
  "notes.createNote": ({ vesselId, note }) => [vesselId, note],
  "notes.updateNote": ({ note }) => [note.id, { title: "Changed" }],
  "notes.deleteNote": ({ note }) => [note.id],
  "workLists.createWorkList": ({ vesselId }) => [vesselId, "New"],
  "workLists.renameWorkList": ({ workList }) => [workList.id, "Renamed"],
  "workLists.duplicateWorkList": ({ workList }) => [workList.id, "Copy"],
  "workLists.deleteWorkList": ({ workList }) => [workList.id],
  "tasks.addTasks": ({ workList }) => [workList.id, [{ text: "First" }, { text: "Second" }]],
  "tasks.setTaskStatus": ({ workList }) => [workList.tasks[2].id, "Done"],
  "tasks.updateTaskText": ({ workList }) => [workList.tasks[2].id, "Changed"],
  "tasks.setTaskMachine": ({ workList, machine }) => [workList.tasks[2].id, machine.id],
  "tasks.deleteTask": ({ workList }) => [workList.tasks[2].id],
  "tasks.logDoneTasks": ({ workList }) => [workList.id],
  "documents.createDocument": ({ vesselId, document, pickedFile }) => [
    vesselId,
    { ...document, pickedFile },
  ],
  "documents.updateDocument": ({ document }) => [document.id, { ...document, title: "Renamed" }],
  "documents.reattachFile": ({ document, pickedFile }) => [document.id, pickedFile],
  "documents.deleteDocument": ({ document }) => [document.id],
  "certificates.createCertificate": ({ vesselId, certificate, pickedFile }) => [
    vesselId,
    { ...certificate, scanFile: pickedFile },
  ],
  "certificates.updateCertificate": ({ certificate, pickedFile }) => [
    certificate.id,
    { ...certificate, scanFile: pickedFile },
  ],
  "certificates.setRenewalStatus": ({ certificate }) => [certificate.id, "booked"],
  "certificates.deleteCertificate": ({ certificate }) => [certificate.id],
};

/** `name` is a key of VESSEL_WRITES, and `vessel` comes from createPopulatedVessel. */
export async function runVesselWrite(vessel, name) {
  const [serviceName, methodName] = name.split(".");
  await vessel.services[serviceName][methodName](...VESSEL_WRITES[name](vessel));
}
