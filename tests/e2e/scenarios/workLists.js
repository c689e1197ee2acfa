import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  pressControl,
  pressOption,
} from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

const SEARCH_LABEL = "Search or type a task";

export const SCENARIOS = [
  {
    name: "work lists",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Work");
      await captureScreen("work-lists");
      await pressButton(page, "Before arrival Rotterdam");
      await captureScreen("work-list-detail");
      await pressButton(page, "More actions for Carry out emergency steering");
      await captureScreen("work-list-task-actions");
      await pressButton(page, "Edit task");
      await captureScreen("work-list-task-edit");
      await pressButton(page, "Close");
      await pressButton(page, "More actions for Overhaul No.1");
      await pressButton(page, "Choose machinery");
      await captureScreen("work-list-task-machinery");
      await pressButton(page, "Close");
      await pressButton(page, "List actions");
      await captureScreen("work-list-actions");
      await pressButton(page, "Delete list");
      await captureScreen("work-list-delete");
      await pressButton(page, "Cancel");
      await pressButton(page, "Save done to logbook");
      await pressButton(page, "Logged");
      await captureScreen("work-list-logged");
      await pressButton(page, "Test run bow thruster");
      await captureScreen("work-list-logged-actions");
    },
  },
  {
    name: "work lists of a new vessel",
    query: "data=empty&store=lapsed",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Northern Reach");
      await pressAddVessel(page);
      await saveVessel(page, "MV Southern Cross");
      await openTab(page, "Work");
      await captureScreen("work-lists-empty");
      await pressButton(page, "Create a work list");
      await pressButton(page, "Create and add tasks");
      await pressControl(page, "checkbox", "Pull main engine piston");
      await pressButton(page, "Add 1 task");
      await page.getByText("0 of 1 done").waitFor();
      await pressButton(page, "Back");
      await openTab(page, "Me");
      await pressButton(page, "Restore purchases");
      await openTab(page, "Work");
      await getButton(page, /See plans/).waitFor();
      await pressButton(page, "Jobs for");
      await captureScreen("work-list-read-only");
      await pressButton(page, "Back");
      await pressOption(page, "Logbook");
      await captureScreen("log-read-only");
    },
  },
  {
    name: "job library",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Work");
      await pressButton(page, "New work list");
      await fillFields(page, {
        "List name": "Main engine unit 4 overhaul at Singapore eastern anchorage B",
      });
      await captureScreen("work-list-new");
      await pressButton(page, "Create and add tasks");
      await page.getByRole("textbox", { name: SEARCH_LABEL }).waitFor();
      await pressButton(page, "Back");
      await captureScreen("work-list-empty");
      await pressButton(page, "Add from library");
      await pressControl(page, "checkbox", "Carry out main engine crankcase");
      await pressButton(page, "Add 1 task");
      await pressButton(page, "Add from library");
      await pressControl(page, "checkbox", "Take main engine crankshaft");
      await captureScreen("job-library");
      await pressOption(page, "By system");
      await captureScreen("job-library-systems");
      await pressOption(page, "Diesel generators");
      await fillFields(page, { [SEARCH_LABEL]: "LO filter" });
      await captureScreen("job-library-search");
      await fillFields(page, { [SEARCH_LABEL]: "Ask port control for immobilisation permit" });
      await page.getByText("Nothing found").waitFor();
      await captureScreen("job-library-no-results");
      await pressButton(page, "Add as your own task");
      await pressOption(page, "Selected 2");
      await captureScreen("job-library-selected");
      await pressButton(page, "Add 2 tasks");
      await page.getByText("0 of 3 done").waitFor();
      await pressButton(page, "Back");
      await captureScreen("work-lists-long-name");
    },
  },
];
