import { describe, expect, it } from "vitest";

import { buildFileName, getFileExtension } from "./fileNames";

describe("buildFileName", () => {
  it.each([
    ["Main engine manual", "Main engine manual.pdf"],
    ['M/V "Star": 50% <load>?', "M V Star 50 load.pdf"],
    ["../../bedplate.db", "bedplate.db.pdf"],
    ["Отчёт 主机", "Отчёт 主机.pdf"],
    ["Line one\nline two", "Line one line two.pdf"],
    ["///", "Untitled.pdf"],
  ])("turns %j into %j", (title, expectedName) => {
    expect(buildFileName(title, "pdf")).toBe(expectedName);
  });

  it("keeps a long title within 255 bytes without splitting a character", () => {
    expect(buildFileName("🚢".repeat(200), "pdf")).toBe(`${"🚢".repeat(60)}.pdf`);
  });

  it("adds no dot without an extension", () => {
    expect(buildFileName("Readme", "")).toBe("Readme");
  });
});

describe("getFileExtension", () => {
  it.each([
    ["SCAN.PDF", "pdf"],
    ["No.2 Generator", ""],
    ["drawing.v2.dwg", "dwg"],
  ])("reads %j as %j", (fileName, expectedExtension) => {
    expect(getFileExtension(fileName)).toBe(expectedExtension);
  });
});
