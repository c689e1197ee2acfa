import { act, fireEvent, render, screen } from "@testing-library/react-native";

import App from "@/app/App";

/** Each round lets one query finish and its result render; screens chain up to three queries. */
const FLUSH_ROUND_COUNT = 4;

/** Renders the whole app on the adapters of a test workspace. */
export async function renderApp({ adapters }) {
  render(<App adapters={adapters} />);
  await flushUpdates();
}

/** Starts the app again on the same stored data, with a new `adapters` object as in a new process. */
export async function restartApp({ adapters }) {
  screen.unmount();
  await renderApp({ adapters: { ...adapters } });
}

/** Waits until pending queries and the renders that they cause have finished. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** `name` is the control's label or one of its texts, as a string or a regular expression. */
export async function pressControl(role, name) {
  await fireAndFlush(await screen.findByRole(role, { name }), "press");
}

export function pressButton(name) {
  return pressControl("button", name);
}

/** Presses a segment, a filter chip or an option in a sheet. */
export function pressOption(name) {
  return pressControl("radio", name);
}

export async function longPressButton(name) {
  await fireAndFlush(await screen.findByRole("button", { name }), "longPress");
}

export async function openTab(name) {
  await fireAndFlush(await screen.findByLabelText(`${name} tab`), "press");
}

export async function selectOption(fieldLabel, optionName) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await pressOption(optionName);
}

/** Replaces the text of each field in `textsByLabel`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireAndFlush(await screen.findByLabelText(label), "changeText", text);
  }
}

/** Picks `day` in the calendar that is open: a sheet on iOS, a dialog on Android. */
export async function pickDay({ adapters }, day) {
  if (adapters.datePicker.openDialog) {
    await act(async () => adapters.datePicker.confirmDialog(day));
    await flushUpdates();
    return;
  }
  await fireAndFlush(await screen.findByLabelText("Calendar"), "select", day);
  await pressButton(/^Use \d/);
}

export async function selectDay(workspace, fieldLabel, day) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await pickDay(workspace, day);
}

export async function fireAndFlush(element, eventName, ...eventData) {
  await act(async () => {
    fireEvent(element, eventName, ...eventData);
  });
  await flushUpdates();
}
