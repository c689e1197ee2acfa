import { screen, waitFor } from "@testing-library/react-native";

import { saveOrbDraft } from "../support/orbActions";
import {
  fillFields,
  pressButton,
  pressControl,
  pressOption,
  renderApp,
} from "../support/screenActions";
import { openSurvey } from "../support/surveyActions";
import {
  createSurveyVessel,
  finishTestSurvey,
  saveTestRound,
  startTestSurvey,
} from "../support/surveyFixtures";
import { failStatements, makeVesselReadOnly, setEntitlement } from "../support/testWorkspace";
import { listBalancesM3 } from "../support/transferFixtures";

let workspace;

beforeEach(async () => {
  workspace = await createSurveyVessel();
});

async function openTestSurvey() {
  await renderApp(workspace);
  await openSurvey("Fujairah");
}

describe("an open survey", () => {
  it("keeps the closing time when a reading is corrected later", async () => {
    await startTestSurvey(workspace);
    await openTestSurvey();
    await pressOption("Closing");
    await pressButton("Port");

    await fillFields({ Sounding: "151" });

    expect(screen.getByLabelText("Closing time")).toHaveDisplayValue("08:00");
  });

  it("orders each retyped closing reading against a later round as the user answers", async () => {
    await startTestSurvey(workspace);
    await saveTestRound(workspace, ["100", "100"]);
    workspace.adapters.clock.setNow("2027-03-11T14:00:00Z");
    await openTestSurvey();
    await pressOption("Closing");
    for (const tankName of ["Port", "Starboard"]) {
      await pressButton(tankName);
      await fillFields({ Sounding: "160", Temperature: "16" });
    }
    await pressOption("Result");

    await pressButton("Finish survey");
    await pressOption("After that record");
    await pressOption("Before that record");
    await pressButton("Finish");

    expect(await listBalancesM3(workspace)).toEqual([32, 20]);
  });

  it("dates a time that is typed before the first reading", async () => {
    const opening = { readings: {}, takenAt: { day: null, time: "" }, timeZone: null };
    const { id } = await startTestSurvey(workspace, { opening });
    await openTestSurvey();

    await fillFields({ "Opening time": "0930", Sounding: "50" });

    const { inputs } = await workspace.services.bunkerSurveys.getSurvey(id);
    expect(inputs.opening.takenAt).toEqual({ day: "2027-03-11", time: "09:30" });
  });

  it("reports a missing opening reading on the closing step", async () => {
    await startTestSurvey(workspace, { opening: { readings: {} } });
    await openTestSurvey();

    await pressOption("Closing");

    expect(screen.getByText(/^Opening step incomplete\. No reading for Port/)).toBeOnTheScreen();
  });

  it("names the missing figure on a collapsed tank", async () => {
    await startTestSurvey(workspace, { opening: { readings: {} } });
    await openTestSurvey();
    await fillFields({ Sounding: "50", Temperature: "15" });

    await pressButton("Next tank");

    expect(screen.getByText(/^Enter the density/)).toBeOnTheScreen();
  });

  it("asks before closing after a failed autosave", async () => {
    await startTestSurvey(workspace);
    await openTestSurvey();
    failStatements(workspace, /UPDATE bunkerSurveys/);
    await fillFields({ "Delivery note quantity": "39" });

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("gives a result once a deleted tank is unticked", async () => {
    await startTestSurvey(workspace);
    await workspace.services.tanks.deleteTank(workspace.tanks[1].id);
    await openTestSurvey();

    await pressControl("checkbox", "Starboard");
    await pressOption("Result");

    expect(screen.getByText(/^Short 21\.000 t/)).toBeOnTheScreen();
  });
});

describe("a finished survey", () => {
  it("shares a letter of protest for a read-only vessel", async () => {
    await finishTestSurvey(workspace);
    await makeVesselReadOnly(workspace);
    await openTestSurvey();

    await pressButton("Letter of protest");
    await pressButton("Share PDF");

    await waitFor(() =>
      expect(workspace.adapters.sharing.sharedFiles).toMatchObject([
        { name: "Letter of protest 2027-03-11 MV Test.pdf" },
      ]),
    );
  });

  it("offers only its PDF when the delivery is full and the ORB is locked", async () => {
    await finishTestSurvey(workspace, { delivery: { bdnMassT: "38" } });

    await openTestSurvey();

    expect(screen.getByRole("button", { name: "Survey PDF" })).toBeOnTheScreen();
    expect(screen.queryByText(/Letter of protest|ORB/)).toBeNull();
  });

  it("drafts one ORB entry, which does not count the fuel twice", async () => {
    await setEntitlement(workspace, { orbUnlocked: true });
    await workspace.services.profile.updateProfile({ name: "Chief Engineer", rank: "C/E" });
    await finishTestSurvey(workspace, { delivery: { fuelGrade: "RMG", sulphurPercent: "0.47" } });
    await openTestSurvey();

    await pressButton("ORB bunkering entry");
    await pressButton("Draft entry");
    await saveOrbDraft();

    const entries = await workspace.database.selectRows(
      "SELECT code, input ->> 'quantityT' AS quantityT FROM orbEntries",
    );
    expect(entries).toEqual([{ code: "H", quantityT: 38 }]);
    expect(await listBalancesM3(workspace)).toEqual([30, 30]);
    expect(screen.getByText("Already drafted")).toBeOnTheScreen();
  });

  it("returns to its inputs when it is reopened", async () => {
    await finishTestSurvey(workspace);
    await openTestSurvey();

    await pressButton("Survey actions");
    await pressButton("Reopen to correct");
    await pressButton("Reopen");

    expect(screen.getByLabelText("Delivery note quantity")).toHaveDisplayValue("40");
  });

  it("leaves the list when it is deleted", async () => {
    await finishTestSurvey(workspace);
    await openTestSurvey();

    await pressButton("Survey actions");
    await pressButton("Delete survey");
    await pressButton("Delete");

    expect(screen.getByText("Check the barge's figure")).toBeOnTheScreen();
  });
});
