import { CFB } from "@e965/xlsx";

import { prepareDatabase } from "@/dev/prepareDatabase";

import { createTestAdapters } from "./testAdapters";
import { createTestDocument } from "./testRecords";
import { createTestWorkspace } from "./testWorkspace";

/** A phone with the dev sample data and a Word file. Every table has rows. */
export async function createSamplePhone() {
  const adapters = createTestAdapters();
  await prepareDatabase(adapters, { data: "sample", plan: "5", orb: "unlocked" });
  const workspace = await createTestWorkspace(adapters);
  const { id: vesselId } = await workspace.services.vessels.getActiveVessel();
  await createTestDocument(
    { ...workspace, vesselId },
    { title: "Standing orders", name: "orders.docx", content: buildDocx() },
  );
  return { ...workspace, vesselId };
}

/** A zip inside a zip, as in a Word file with an embedded document. */
function buildDocx() {
  const parts = { "word/document.xml": Buffer.from("<w:document>Standing orders</w:document>") };
  return buildZip({ ...parts, "word/embeddings/annex.docx": buildZip(parts) });
}

function buildZip(bytesByPath) {
  const container = CFB.utils.cfb_new();
  for (const [path, bytes] of Object.entries(bytesByPath))
    CFB.utils.cfb_add(container, path, bytes);
  return CFB.write(container, { fileType: "zip", type: "buffer" });
}
