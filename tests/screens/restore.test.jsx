import { screen } from "@testing-library/react-native";

import {
  exportBackup,
  exportVessel,
  listVesselNames,
  restoreBytes,
} from "@/tests/support/backupFiles";
import { openTab, pressButton, renderApp } from "@/tests/support/screenActions";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { createTestWorkspace, failStatements, setEntitlement } from "@/tests/support/testWorkspace";

let phone;
let otherPhone;

beforeEach(async () => {
  phone = await createSmallPhone("MV Own");
  otherPhone = await createSmallPhone("MV Other");
});

async function chooseFile({ adapters }, content) {
  adapters.pickers.setNextSelection([{ name: "Picked.bedplate", content }]);
  await pressButton("Choose file");
}

async function openFile(content) {
  await renderApp(phone);
  await pressButton(/Change vessel/);
  await pressButton("Import a vessel file");
  await chooseFile(phone, content);
}

function expectOverviewOf(vesselName) {
  expect(screen.getByText("Overview")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Change vessel/ })).toHaveTextContent(
    new RegExp(vesselName),
  );
}

it("restores a backup from the welcome screen", async () => {
  const newPhone = await createTestWorkspace();
  await renderApp(newPhone);

  await pressButton("Restore or import");
  await chooseFile(newPhone, await exportBackup(otherPhone));
  await pressButton("Restore this backup");

  expectOverviewOf("MV Other");
});

it("names what a backup replaces, and waits for a confirmation", async () => {
  await openFile(await exportBackup(otherPhone));
  expect(screen.getByText(/replaces what is on this phone: MV Own/)).toBeOnTheScreen();

  await pressButton("Restore this backup");
  await pressButton("Cancel");

  expect(await listVesselNames(phone)).toEqual(["MV Own"]);
});

it("restores on a second attempt after a full disk", async () => {
  await openFile(await exportBackup(otherPhone));
  failStatements(phone, /INSERT INTO tanks/);
  await pressButton("Restore this backup");
  await pressButton("Replace");
  expect(screen.getByText(/Nothing was changed. The phone's storage is full/)).toBeOnTheScreen();

  phone.adapters.sqlite.onStatement = null;
  await pressButton("Restore this backup");
  await pressButton("Replace");

  expectOverviewOf("MV Other");
});

it("brings back the replaced records", async () => {
  await restoreBytes(phone, await exportBackup(otherPhone));
  await renderApp(phone);

  await openTab("Me");
  await pressButton("Undo last restore");
  await pressButton("Bring these records back");
  await pressButton("Replace");

  expectOverviewOf("MV Own");
});

it("warns that a second restore deletes the records that the first replaced", async () => {
  const content = await exportBackup(otherPhone);
  await restoreBytes(phone, content);

  await openFile(content);

  expect(screen.getByText(/last restore replaced .* will be deleted for good/)).toBeOnTheScreen();
});

it("says why a file is refused", async () => {
  await openFile("%PDF-1.7");

  expect(screen.getByText(/This is not a Bedplate backup or vessel file/)).toBeOnTheScreen();
});

it("adds the vessel of a vessel file and opens it", async () => {
  await setEntitlement(phone, { vesselLimit: 3 });
  await openFile(await exportVessel(otherPhone));

  await pressButton("Add this vessel");

  expectOverviewOf("MV Other");
});

it("continues from a purchase to the vessel file that the limit blocked", async () => {
  phone.adapters.billing.setMode("grants");
  await openFile(await exportVessel(otherPhone));

  await pressButton("Add this vessel");
  await pressButton("Subscribe for 3 vessels");
  await pressButton("Continue the import");
  await pressButton("Add this vessel");

  expectOverviewOf("MV Other");
});
