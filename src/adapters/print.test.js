import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { expect, it, vi } from "vitest";

import { print } from "./print";

vi.mock("expo-print", () => ({
  printToFileAsync: vi.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })),
}));
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));

const DOCUMENT_HTML = "<head></head>";

it("returns the URI of the printed file", async () => {
  expect(await print.printToFile(DOCUMENT_HTML)).toBe("file:///cache/Print/1.pdf");
});

it("prints A4 with the margins as an option on iOS", async () => {
  Platform.OS = "ios";

  await print.printToFile(DOCUMENT_HTML);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<head></head>",
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 58, left: 42 },
  });
});

it("prints A4 with the margins as CSS on Android", async () => {
  Platform.OS = "android";

  await print.printToFile(DOCUMENT_HTML);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<head><style>@page { margin: 42pt 42pt 58pt 42pt; }</style></head>",
    width: 595,
    height: 842,
    textZoom: 100,
  });
});
