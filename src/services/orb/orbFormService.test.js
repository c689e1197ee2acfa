import { beforeEach, expect, it } from "vitest";

import { exportVessel, importBytes } from "@/tests/support/backupFiles";
import { buildEvaporation, createOrbVessel, saveEntry } from "@/tests/support/orbWorkspace";
import { createTestWorkspace } from "@/tests/support/testWorkspace";

let workspace;

beforeEach(async () => {
  workspace = await createOrbVessel({ sludge: 5 });
  await saveEntry(workspace, buildEvaporation(workspace.tanks.sludge, 1));
});

async function getSuggestedOfficerName({ services }, vesselId) {
  const { input } = await services.orbForm.getInitialInput(vesselId, {
    operation: "generalRemark",
  });
  return input.officerName;
}

it("suggests the last typed officer while the profile has no name", async () => {
  await workspace.services.profile.updateProfile({ name: "" });

  expect(await getSuggestedOfficerName(workspace, workspace.vesselId)).toBe("Second Engineer");
});

it("does not suggest the officer of an imported vessel's entries", async () => {
  const reliever = await createTestWorkspace();

  const vesselId = await importBytes(reliever, await exportVessel(workspace));

  expect(await getSuggestedOfficerName(reliever, vesselId)).toBeNull();
});
