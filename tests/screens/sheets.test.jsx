import { act, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { fireAndFlush, pressButton, renderApp } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

async function openSheet() {
  await renderApp(await createTestVessel());
  await pressButton(/Change vessel/);
}

function isTouchCaptured() {
  return screen.getByTestId("sheetOverlay").props.onStartShouldSetResponderCapture();
}

function pressBackdrop() {
  return fireAndFlush(
    screen.getByTestId("sheetBackdrop", { includeHiddenElements: true }),
    "press",
  );
}

it("keeps the second touch of a double tap from a new sheet's buttons", async () => {
  await openSheet();

  await act(() => jest.advanceTimersByTimeAsync(250));

  expect(isTouchCaptured()).toBe(true);
});

it("passes touches to a sheet's buttons half a second after it opens", async () => {
  await openSheet();

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(isTouchCaptured()).toBe(false);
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
