import { act, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { fireAndFlush, pressButton, renderApp } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openSheet() {
  await renderApp(await createTestVessel());
  await advanceTime(500);
  await pressButton(/Change vessel/);
}

function isTouchCaptured() {
  return screen.getByTestId("sheetHost").props.onStartShouldSetResponderCapture();
}

function pressBackdrop() {
  return fireAndFlush(
    screen.getByTestId("sheetBackdrop", { includeHiddenElements: true }),
    "press",
  );
}

it("keeps the second touch of a double tap from a new sheet's buttons", async () => {
  await openSheet();

  await advanceTime(250);

  expect(isTouchCaptured()).toBe(true);
});

it("passes touches to a sheet's buttons half a second after it opens", async () => {
  await openSheet();

  await advanceTime(500);

  expect(isTouchCaptured()).toBe(false);
});

it("keeps the second touch of a double tap from the screen under a closed sheet", async () => {
  await openSheet();
  await advanceTime(500);

  await pressButton("Close");

  expect(isTouchCaptured()).toBe(true);
});

it("closes a sheet when its backdrop is pressed", async () => {
  await openSheet();

  await pressBackdrop();

  expect(screen.queryByText("Active vessel")).toBeNull();
});

it("keeps a sheet open when its backdrop is pressed while the keyboard is visible", async () => {
  await openSheet();
  KeyboardController.isVisible.mockReturnValueOnce(true);

  await pressBackdrop();

  expect(screen.getByText("Active vessel")).toBeOnTheScreen();
});
