import { createTestCertificate, createTestDocument } from "./testRecords";
import { createTestTank, createTestVessel } from "./testWorkspace";

/** A phone with the vessel `name`, which has a tank, a certificate and the document "<name> manual". */
export async function createSmallPhone(name) {
  const workspace = await createTestVessel();
  await workspace.services.vessels.updateVessel(workspace.vesselId, { name });
  await createTestTank(workspace, { openingQuantityM3: 12 });
  const certificate = await createTestCertificate(workspace);
  const document = await createTestDocument(workspace, {
    title: `${name} manual`,
    content: `%PDF ${name}`,
  });
  return { ...workspace, certificate, document };
}
