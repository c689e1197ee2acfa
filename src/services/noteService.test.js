import { expect, it } from "vitest";

import { createTestNote, FIRST_PAGE } from "@/tests/support/logbookRecords";
import { createTestVessel, makeVesselReadOnly } from "@/tests/support/testWorkspace";

function searchNotes({ services, vesselId }, query) {
  return services.notes.searchNotes({ vesselId, query }, FIRST_PAGE);
}

it.each(["OLKUHLER", "котел", "alarm ölkühler", "%", "_"])(
  "matches the query %s in the title or the body",
  async (query) => {
    const workspace = await createTestVessel();
    await createTestNote(workspace);
    await createTestNote(workspace, { title: "Ölkühler", body: "КОТЁЛ alarm LS_12 at 80 %" });

    expect(await searchNotes(workspace, query)).toMatchObject([{ title: "Ölkühler" }]);
  },
);

it.each([
  ["", "one two three four five six Séven eight"],
  ["seven", "… three four five six Séven eight"],
])("builds the excerpt for the query '%s'", async (query, excerpt) => {
  const workspace = await createTestVessel();
  await createTestNote(workspace, { body: "one two\n\nthree four five six Séven eight" });

  expect(await searchNotes(workspace, query)).toMatchObject([{ excerpt }]);
});

it("lists the most recently edited note first", async () => {
  const workspace = await createTestVessel();
  const note = await createTestNote(workspace);
  await createTestNote(workspace, { title: "Second" });
  workspace.adapters.clock.setNow("2027-03-11T11:00:00Z");

  await workspace.services.notes.updateNote(note.id, { title: "Edited" });

  expect(await searchNotes(workspace, "")).toMatchObject([
    { title: "Edited" },
    { title: "Second" },
  ]);
});

it("refuses a note without a title", async () => {
  await expect(createTestNote(await createTestVessel(), { title: " " })).rejects.toThrow(
    "Give the note a title.",
  );
});

it.each(["updateNote", "deleteNote"])("refuses %s on a read-only vessel", async (methodName) => {
  const workspace = await createTestVessel();
  const note = await createTestNote(workspace);
  await makeVesselReadOnly(workspace);

  await expect(workspace.services.notes[methodName](note.id, note)).rejects.toThrow("is read-only");
});
