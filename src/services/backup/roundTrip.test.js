import fc from "fast-check";
import { expect, it } from "vitest";

import { exportBackup, readStoredData, restoreBytes } from "@/tests/support/backupFiles";
import { createSamplePhone } from "@/tests/support/samplePhone";
import { createTestDocument } from "@/tests/support/testRecords";
import { createTestTank, createTestWorkspace } from "@/tests/support/testWorkspace";

import { CHUNK_BYTES } from "./fileFormat";

const textArbitrary = fc.string({ unit: "grapheme", maxLength: 20 }).map((text) => `'"${text}%`);
const documentArbitrary = fc.record({
  name: fc.constantFrom("scan.pdf", "orders.docx", "PHOTO.JPG", "no extension"),
  isPersonal: fc.boolean(),
  pattern: fc.uint8Array({ minLength: 251, maxLength: 251 }),
  sizeBytes: fc.oneof(
    fc.integer({ min: 1, max: 5000 }),
    fc.constantFrom(CHUNK_BYTES - 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1),
  ),
});
const vesselArbitrary = fc.record({
  name: textArbitrary,
  quantityM3: fc.double({ min: 0, max: 40, noNaN: true }),
  entryCount: fc.constantFrom(0, 1, 200, 401),
  documents: fc.array(documentArbitrary, { maxLength: 3 }),
});

async function addVessel(phone, { name, quantityM3, entryCount, documents }) {
  const { id: vesselId } = await phone.services.vessels.createVessel({ name });
  await createTestTank({ ...phone, vesselId }, { name, openingQuantityM3: quantityM3 });
  for (let index = 0; index < entryCount; index += 1) {
    await phone.services.logbook.createEntry(vesselId, { kind: "activity", text: name + index });
  }
  for (const { isPersonal, pattern, sizeBytes, ...file } of documents) {
    const owner = { ...phone, vesselId: isPersonal ? null : vesselId };
    await createTestDocument(owner, { ...file, content: Buffer.alloc(sizeBytes, pattern) });
  }
}

it("reproduces every record and every document byte on a fresh install", async () => {
  const property = fc.asyncProperty(
    fc.array(vesselArbitrary, { maxLength: 3 }),
    async (vessels) => {
      const oldPhone = await createSamplePhone();
      for (const vessel of vessels) await addVessel(oldPhone, vessel);
      const newPhone = await createTestWorkspace();

      await restoreBytes(newPhone, await exportBackup(oldPhone));

      expect(await readStoredData(newPhone)).toEqual(await readStoredData(oldPhone));
    },
  );

  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});

it("restores rows of every table that is not listed as a device table", async () => {
  const newPhone = await createTestWorkspace();

  await restoreBytes(newPhone, await exportBackup(await createSamplePhone()));

  const { rows } = await readStoredData(newPhone);
  expect(Object.keys(rows).filter((tableName) => rows[tableName].length === 0)).toEqual([]);
});
