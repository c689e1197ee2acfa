import { openTab, pressButton } from "./screenActions";

/** Opens the survey list and presses `buttonName`: a survey's port, or "New survey". */
export async function openSurvey(buttonName) {
  await openTab("Tools");
  await pressButton("Bunker survey");
  await pressButton(buttonName);
}
