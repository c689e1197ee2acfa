import { expect, it } from "vitest";

import { createOrbVessel, parseMarchTime, saveEntry } from "@/tests/support/orbWorkspace";

async function buildHtml(remarksByTime) {
  const workspace = await createOrbVessel();
  for (const [dayAndTime, text] of Object.entries(remarksByTime)) {
    await saveEntry(workspace, {
      operation: "generalRemark",
      completedAt: parseMarchTime(dayAndTime),
      text,
    });
  }
  const period = { startDay: "2027-03-02", endDay: "2027-03-04" };
  return (await workspace.services.orbBook.getReport(workspace.vesselId, period)).html;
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
