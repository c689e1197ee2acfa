import { format } from "node:util";

import { configure } from "@testing-library/react-native";

import { removeTemporaryDirectories } from "./testSqlite";

// These libraries need native views, and each publishes its own mock.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

configure({ asyncUtilTimeout: 10_000 });

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// A console warning or error fails the test that caused it.
const consoleMessages = [];

beforeEach(() => {
  for (const methodName of ["warn", "error"]) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
afterAll(removeTemporaryDirectories);
