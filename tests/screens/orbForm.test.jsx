import { act, screen } from "@testing-library/react-native";

import { openOrb, saveOrbDraft, startOrbEntry } from "../support/orbActions";
import {
  buildBunkering,
  buildEvaporation,
  createOrbVessel,
  getBalanceM3,
  parseMarchTime,
  recordVolume,
  saveEntry,
} from "../support/orbWorkspace";
import {
  fillFields,
  flushUpdates,
  longPressButton,
  pressButton,
  selectOption,
} from "../support/screenActions";
import { createTestTank, failStatements } from "../support/testWorkspace";

async function openForm(title, openingQuantitiesM3) {
  const workspace = await createOrbVessel(openingQuantitiesM3);
  await openOrb(workspace);
  await startOrbEntry(title);
  return workspace;
}

it("saves a sludge transfer in 8 taps when both pre-filled tanks are changed", async () => {
  const workspace = await createOrbVessel({ sludge: 5, wasteOil: 2 });
  await createTestTank(workspace, {
    name: "Incinerator Tank",
    content: "sludge",
    ioppSection: "3.1",
    openingQuantityM3: 0,
  });
  await openOrb(workspace);

  await startOrbEntry("Sludge transfer");
  await selectOption("From tank", "Waste Oil Tank 22S");
  await selectOption("To tank", "Incinerator Tank");
  await fillFields({ Quantity: "1,5" });
  await saveOrbDraft();

  expect(screen.getByText("1 draft to transcribe")).toBeOnTheScreen();
  expect(await getBalanceM3(workspace, workspace.tanks.wasteOil)).toBe(0.5);
});

it("takes the quantity from a sounding after the operation", async () => {
  await openForm("Water evaporated", { sludge: 5 });

  await pressButton("Sounding for Quantity");
  await fillFields({ Sounding: "25" });
  await pressButton(/^Use 3\.100/);

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("1.900");
  expect(screen.getByLabelText("Sludge Tank 21P retained")).toHaveDisplayValue("3.100");
});

it("pre-fills the balance at the time that is typed", async () => {
  const workspace = await createOrbVessel({ sludge: 5 });
  await recordVolume(workspace, workspace.tanks.sludge, 9, parseMarchTime("11 09:00"));
  await openOrb(workspace);
  await startOrbEntry("Water evaporated");

  await fillFields({ "Completion time": "0830", Quantity: "0.2" });
  await pressButton(/Enter soundings instead/);

  expect(screen.getByLabelText("Sludge Tank 21P retained")).toHaveProp("placeholder", "4.800");
});

it("asks only for the contents of the tank that has no sounding", async () => {
  await openForm("Sludge transfer", { sludge: 5 });

  expect(screen.getByLabelText("Waste Oil Tank 22S before")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Sludge Tank 21P before")).toBeNull();
});

it("clears the error of one field when another field corrects it", async () => {
  await openForm("Water evaporated");
  await fillFields({ Quantity: "0.2" });
  await pressButton("Review entry");
  expect(screen.getByText(/Enter its content before or after/)).toBeOnTheScreen();

  await fillFields({ "Sludge Tank 21P before": "5" });

  expect(screen.queryByText(/Enter its content before or after/)).toBeNull();
});

it("shows a future time as an error under its field until it is corrected", async () => {
  await openForm("Water evaporated", { sludge: 5 });
  await fillFields({ "Completion time": "1130", Quantity: "0.2" });

  await pressButton("Review entry");
  expect(screen.getByText(/^This is in the future/)).toBeOnTheScreen();
  await fillFields({ "Completion time": "0930" });
  await pressButton("Review entry");

  expect(screen.getByText("Step 3 of 3 · Review")).toBeOnTheScreen();
});

it("removes the error toast when the review opens", async () => {
  await openForm("Water evaporated", { sludge: 5 });
  await pressButton("Review entry");
  await fillFields({ Quantity: "0.2" });

  await pressButton("Review entry");

  expect(screen.queryByText("Check the fields marked in red.")).toBeNull();
});

it("fills the weekly inventory with that day's soundings only, in one tap", async () => {
  const workspace = await createOrbVessel();
  await recordVolume(workspace, workspace.tanks.sludge, 4.6, parseMarchTime("11 08:00"));
  await recordVolume(workspace, workspace.tanks.wasteOil, 0.4, parseMarchTime("10 08:00"));
  await openOrb(workspace);
  await pressButton("Weekly inventory");

  await pressButton("Use the soundings of 11 Mar");

  expect(screen.getByLabelText("Sludge Tank 21P")).toHaveDisplayValue("4.600");
  expect(screen.getByLabelText("Waste Oil Tank 22S")).toHaveDisplayValue("");
});

it("gives an inventory the time of its soundings when they cover every tank", async () => {
  const workspace = await createOrbVessel();
  await recordVolume(workspace, workspace.tanks.sludge, 4.6, parseMarchTime("11 08:05"));
  await recordVolume(workspace, workspace.tanks.wasteOil, 0.4, parseMarchTime("11 08:00"));
  await openOrb(workspace);
  await pressButton("Weekly inventory");

  await pressButton("Use the soundings of 11 Mar");

  expect(screen.getByLabelText("Inventory time")).toHaveDisplayValue("08:05");
});

describe("a bunker tank's total that is sounded at 320 m³", () => {
  async function soundBunkerTank() {
    const workspace = await createOrbVessel();
    await saveEntry(workspace, buildBunkering(workspace.tanks));
    await openOrb(workspace);
    await longPressButton("Fuel bunkering");
    await pressButton("Edit draft");
    await pressButton("Sounding for Tank 2 now containing");
    await fillFields({ Sounding: "50" });
    await pressButton(/^Use 320\.000/);
    return workspace;
  }

  it("sets the balance to that volume", async () => {
    const workspace = await soundBunkerTank();

    await saveOrbDraft();

    expect(await getBalanceM3(workspace, workspace.tanks.fuel1S)).toBe(320);
  });

  it("follows a corrected density, unlike a typed total", async () => {
    await soundBunkerTank();

    await fillFields({ "Density at 15 °C": "0.9511" });

    expect(screen.getByLabelText("Tank 2 now containing")).toHaveDisplayValue("304.00");
    expect(screen.getByLabelText("Tank 1 now containing")).toHaveDisplayValue("362.50");
  });
});

it("turns an out-of-order operation into a missed entry", async () => {
  const workspace = await createOrbVessel({ sludge: 5 });
  const { id } = await saveEntry(
    workspace,
    buildEvaporation(workspace.tanks.sludge, 1, "11 09:00"),
  );
  await workspace.services.orbEntries.markTranscribed(id);
  await openOrb(workspace);
  await startOrbEntry("Water evaporated");
  await fillFields({ "Completion time": "0700", Quantity: "0.2" });
  await pressButton("Review entry");

  await pressButton(/Make it a missed entry/);
  await fillFields({ "Why it was missed": "overlooked" });
  await pressButton("Review entry");

  expect(screen.getByText(/earlier missed operational entry/)).toBeOnTheScreen();
});

it("keeps the input when the save fails and the back button leaves the review", async () => {
  const workspace = await openForm("Water evaporated", { sludge: 5 });
  await fillFields({ Quantity: "0.2" });
  failStatements(workspace, /INSERT INTO orbEntries/);

  await saveOrbDraft();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  await act(async () => workspace.adapters.system.emitBackButton());
  await flushUpdates();

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("0.2");
});
