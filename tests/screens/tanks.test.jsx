import { screen } from "@testing-library/react-native";

import {
  fillFields,
  longPressButton,
  pressButton,
  pressOption,
  renderApp,
} from "../support/screenActions";
import { createSurveyVessel, finishTestSurvey } from "../support/surveyFixtures";
import { createTestTank, createTestVessel } from "../support/testWorkspace";
import { createTransferVessel, recordTestTransfer } from "../support/transferFixtures";

async function openTankDetail(tankFields) {
  const workspace = await createTestVessel();
  await createTestTank(workspace, tankFields);
  await openTank(workspace, "No.1 FO Tank");
}

async function openTank(workspace, name) {
  await renderApp(workspace);
  await pressButton("Tanks");
  await pressButton(name);
}

async function recordSounding(soundingText) {
  await pressButton("Record sounding");
  await fillFields({ Sounding: soundingText });
  await pressButton("Save sounding");
}

it("shows a tank without a measurement as not sounded", async () => {
  await openTankDetail();

  expect(screen.getByText("Not sounded")).toBeOnTheScreen();
});

it("sets the balance from a recorded sounding", async () => {
  await openTankDetail();

  await recordSounding("50");

  expect(screen.getByText("25 % of 40.0 m³ · today 10:00")).toBeOnTheScreen();
});

it("returns to the earlier balance when a sounding is deleted", async () => {
  await openTankDetail({ openingQuantityM3: 5 });
  await recordSounding("50");

  await longPressButton("Sounding 50 cm");
  await pressButton("Delete reading");
  await pressButton("Delete");

  expect(screen.getByText("5.000 m³")).toBeOnTheScreen();
});

it("opens a recorded transfer from its tank's history", async () => {
  const workspace = await createTransferVessel();
  await recordTestTransfer(workspace);
  await openTank(workspace, "Storage");

  await pressButton("To Settling");

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("5");
});

it("opens a bunker survey from its tank's history", async () => {
  const workspace = await createSurveyVessel();
  await finishTestSurvey(workspace);
  await openTank(workspace, "Starboard");

  await pressButton("Bunker survey");

  expect(screen.getByRole("button", { name: "Survey PDF" })).toBeOnTheScreen();
});

it("refuses to give a tank the name of another", async () => {
  await openTank(await createTransferVessel(), "Storage");
  await pressButton("Tank actions");
  await pressButton("Edit tank");

  await fillFields({ "Tank name": "Settling" });
  await pressButton("Save tank");

  expect(screen.getByText("This vessel already has a tank with this name.")).toBeOnTheScreen();
});

it("shows the balance in the tank's form", async () => {
  await openTankDetail({ openingQuantityM3: 5 });

  await pressButton("Tank actions");
  await pressButton("Edit tank");

  expect(screen.getByText("The current balance is 5.000 m³.")).toBeOnTheScreen();
});

it("applies a trim by the head as a negative trim", async () => {
  await openTankDetail({
    trimTable: {
      trimsM: [-1, 0, 1],
      volumesM3: [
        [4, 0, 0],
        [40, 40, 36],
      ],
    },
  });
  await pressButton("Record sounding");

  await pressButton(/^Change direction of Trim/);
  await fillFields({ Sounding: "100", Trim: "0,5" });

  expect(screen.getByText("21.000 m³")).toBeOnTheScreen();
});

it("lists the rows of the sounding table", async () => {
  await openTankDetail();

  await pressButton("View table");

  expect(screen.getByText("40.000")).toBeOnTheScreen();
});

it("returns to the empty list after its only tank is deleted", async () => {
  await openTankDetail();

  await pressButton("Tank actions");
  await pressButton("Delete tank");
  await pressButton("Delete");

  expect(screen.getByText("Set up your tanks")).toBeOnTheScreen();
});

it("filters the list by content group", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace);
  await createTestTank(workspace, { name: "Sump", content: "LO" });
  await renderApp(workspace);
  await pressButton("Tanks");

  await pressOption("Lube oil 1");

  expect(screen.getByText("Sump")).toBeOnTheScreen();
  expect(screen.queryByText("No.1 FO Tank")).toBeNull();
});

it("offers no retry for a tank that was deleted", async () => {
  const workspace = await createTestVessel();
  const tank = await createTestTank(workspace);
  await renderApp(workspace);
  await pressButton("Tanks");
  await workspace.services.tanks.deleteTank(tank.id);

  await pressButton("No.1 FO Tank");

  expect(screen.getByText("Could not load this")).toBeOnTheScreen();
  expect(screen.queryByText("Try again")).toBeNull();
});
