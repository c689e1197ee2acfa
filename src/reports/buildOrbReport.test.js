import { expect, it } from "vitest";

import {
  buildEvaporation,
  createOrbVessel,
  parseMarchTime,
  saveEntry,
} from "@/tests/support/orbWorkspace";

const PERIOD = { startDay: "2027-03-02", endDay: "2027-03-04" };

async function buildHtml(remarksByTime) {
  const workspace = await createOrbVessel();
  for (const [dayAndTime, text] of Object.entries(remarksByTime)) {
    await saveEntry(workspace, {
      operation: "generalRemark",
      completedAt: parseMarchTime(dayAndTime),
      text,
    });
  }
  return (await workspace.services.orbBook.getReport(workspace.vesselId, PERIOD)).html;
}

it("lists the entries of the period, both ends included, oldest first", async () => {
  const html = await buildHtml({
    "04 23:59": "Remark 4",
    "05 00:00": "Remark 5",
    "02 00:00": "Remark 2",
    "01 23:59": "Remark 1",
  });

  expect(html.match(/Remark \d/g)).toEqual(["Remark 2", "Remark 4"]);
});

it("escapes markup in an entry's text", async () => {
  expect(await buildHtml({ "03 12:00": "<b>15 ppm</b>" })).toContain("&lt;b&gt;15 ppm&lt;/b&gt;");
});

it("marks an entry whose retained quantity no longer follows from the earlier records", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 5 });
  await saveEntry(workspace, buildEvaporation(tanks.sludge, 1, "03 12:00"));
  await saveEntry(workspace, buildEvaporation(tanks.sludge, 1, "01 12:00"));

  const { html } = await workspace.services.orbBook.getReport(workspace.vesselId, PERIOD);

  expect(html).toContain("Draft, figures changed");
});
