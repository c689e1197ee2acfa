import { screen } from "@testing-library/react-native";

import { openOrb, startOrbEntry } from "../support/orbActions";
import { createOrbVessel } from "../support/orbWorkspace";
import {
  fillFields,
  pressButton,
  pressOption,
  renderApp,
  restartApp,
} from "../support/screenActions";
import { createSurveyVessel, saveTestRound } from "../support/surveyFixtures";
import { createTestTank, failStatements } from "../support/testWorkspace";
import { listBalancesM3 } from "../support/transferFixtures";

/** Opens a round after one in which both tanks read 100 cm, which is 20 m³. */
async function openRound() {
  const workspace = await createSurveyVessel();
  await saveTestRound(workspace, ["100", "100"]);
  await renderApp(workspace);
  await pressButton("Soundings");
  return workspace;
}

describe("the sounding round", () => {
  it("shows the volume and the change since the last round as a reading is typed", async () => {
    await openRound();

    await fillFields({ "Port sounding": "90" });

    expect(screen.getAllByText("Sounding · last 100 cm")).toHaveLength(2);
    expect(screen.getByText("18.000 m³")).toBeOnTheScreen();
    expect(screen.getByText("-2.000 since last round")).toBeOnTheScreen();
  });

  it("states in both totals how many tanks they omit", async () => {
    const workspace = await createSurveyVessel();
    await createTestTank(workspace, { name: "Centre" });
    await renderApp(workspace);

    await pressButton("Soundings");

    expect(screen.getAllByText("0 of 3 read · 1 never sounded")).toHaveLength(2);
  });

  it("saves readings that were typed before a restart", async () => {
    const workspace = await openRound();
    await fillFields({ "Port sounding": "90" });
    await restartApp(workspace);

    await pressButton("Soundings");
    await pressButton("Save round");

    expect(await listBalancesM3(workspace)).toEqual([18, 20]);
  });

  it("asks before saving readings that were left on screen overnight", async () => {
    const workspace = await openRound();
    await fillFields({ "Port sounding": "90" });
    workspace.adapters.clock.setNow("2027-03-12T08:00:00Z");

    await pressButton("Save round");

    expect(screen.getByText("Save the earlier readings?")).toBeOnTheScreen();
    expect(await listBalancesM3(workspace)).toEqual([20, 20]);
  });

  it("clears yesterday's draft on request", async () => {
    const workspace = await openRound();
    await fillFields({ "Port sounding": "90" });
    workspace.adapters.clock.setNow("2027-03-12T08:00:00Z");
    await restartApp(workspace);
    await pressButton("Soundings");

    await pressButton(/Unsaved round from yesterday 10:00/);
    await pressButton("Clear readings");

    expect(screen.getByLabelText("Port sounding")).toHaveDisplayValue("");
  });

  it("reports a failed autosave until a retry succeeds", async () => {
    const workspace = await openRound();
    const { onStatement } = workspace.adapters.sqlite;
    failStatements(workspace, /INSERT INTO soundingRounds/);
    await fillFields({ "Port sounding": "90" });
    workspace.adapters.sqlite.onStatement = onStatement;

    await pressButton(/not stored\. The phone's storage is full/);

    expect(screen.queryByText(/not stored/)).toBeNull();
    const { draft } = await workspace.services.soundingRounds.getRound(workspace.vesselId);
    expect(Object.values(draft.readings)).toMatchObject([{ text: "90" }]);
  });

  it("reloads no tank on a keystroke", async () => {
    const workspace = await openRound();
    const statements = [];
    workspace.adapters.sqlite.onStatement = (sql) => statements.push(sql);

    await fillFields({ "Port sounding": "9" });

    expect(statements.join()).toContain("INSERT INTO soundingRounds");
    expect(statements.join()).not.toContain("tanksWithBalance");
  });

  it("lists the tanks in the order that the user sets", async () => {
    await openRound();

    await pressButton("Round actions");
    await pressButton("Change tank order");
    await pressOption("Starboard");
    await pressButton("Move up");
    await pressButton("Save order");

    const [firstField] = screen.getAllByLabelText(/^\w+ sounding$/);
    expect(firstField).toHaveAccessibleName("Starboard sounding");
  });

  it("supplies the weekly ORB inventory of the same day", async () => {
    const workspace = await createOrbVessel();
    const tanks = await workspace.services.tanks.listTanks(workspace.vesselId);
    await saveTestRound({ ...workspace, tanks }, ["51", "25"]);
    await openOrb(workspace);
    await startOrbEntry("Weekly sludge inventory");

    await pressButton("Use the soundings of 11 Mar");

    expect(screen.getByLabelText("Sludge Tank 21P")).toHaveDisplayValue("6.324");
  });
});
