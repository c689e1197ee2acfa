import { createPickedFile } from "./testPickers";

/** By default the manual "Purifier manual", a PDF of 8 bytes. Without `vesselId` it is personal. */
export function createTestDocument({ adapters, services, vesselId = null }, overrides = {}) {
  const { name = "manual.pdf", content = "%PDF-1.7", ...fields } = overrides;
  return services.documents.createDocument(vesselId, {
    title: "Purifier manual",
    category: "manual",
    pickedFile: createPickedFile(adapters.files, { name, content }),
    ...fields,
  });
}

/** By default it expires on 2027-06-30 with a reminder on 2027-05-31. Without `vesselId` it is personal. */
export function createTestCertificate({ services, vesselId = null }, overrides) {
  return services.certificates.createCertificate(vesselId, {
    category: "other",
    title: "IOPP certificate",
    issued: "2022-07-01",
    expires: "2027-06-30",
    reminderOn: true,
    reminderDaysBefore: 30,
    ...overrides,
  });
}

export function listArchivedFiles({ adapters: { files } }) {
  return files.listFileNames(files.getDocumentUri("archive"));
}
