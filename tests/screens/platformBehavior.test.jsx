import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { KeyboardAwareScrollView, KeyboardEvents } from "react-native-keyboard-controller";

import {
  fireAndFlush,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";
import { renderWorkList } from "../support/workListActions";

it("selects a prefilled text on focus on iOS, and leaves that to the system on Android", async () => {
  await renderWorkList({ "Clean strainer": "Pending" });
  await pressButton("List actions");
  await pressButton("Rename list");
  const setSelection = jest.fn();

  await fireAndFlush(screen.getByLabelText("List name"), "focus", {
    currentTarget: { setSelection },
  });

  const expectedCalls = Platform.select({ ios: [[0, "Arrival checks".length]], android: [] });
  expect(setSelection.mock.calls).toEqual(expectedCalls);
});

it("stops selecting all of a focused field, which Android repeats on a layout change", async () => {
  await renderWorkList({ "Clean strainer": "Pending" });
  await pressButton("List actions");
  await pressButton("Rename list");
  const input = screen.getByLabelText("List name");

  await fireAndFlush(input, "focus", { currentTarget: { setSelection() {} } });

  expect(input).toHaveProp("selectTextOnFocus", false);
});

it("scrolls to a form's focused field again once the keyboard has opened", async () => {
  await renderApp(await createTestVessel());
  await openTab("Tools");
  await pressButton("Bunker calculator");
  const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1).instance;
  // The library's mock is a plain ScrollView, without this method.
  scrollView.assureFocusedInputVisible = jest.fn();
  const [, emitKeyboardDidShow] = KeyboardEvents.addListener.mock.calls.findLast(
    ([eventName]) => eventName === "keyboardDidShow",
  );

  emitKeyboardDidShow();

  expect(scrollView.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});

it("labels a task in progress with its text", async () => {
  await renderWorkList({ "Clean strainer": "InProgress" });

  expect(screen.getByLabelText(/^Clean strainer/)).toBePartiallyChecked();
});

it("does not mark a pending row without a label as busy", async () => {
  await renderApp(await createTestVessel());
  await pressButton(/Change vessel/);
  await pressButton("Manage vessels");
  const row = screen.getByRole("button", { name: "Active" });

  fireEvent.press(row);

  expect(row).not.toBeBusy();
  await flushUpdates();
});
