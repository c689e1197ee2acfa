import { randomUUID } from "node:crypto";

import { createSimulatedNotifications } from "@/dev/createSimulatedNotifications";
import { createFakeBilling } from "@/dev/fakeBilling";

import { createTestClipboard } from "./testClipboard";
import { createTestDatePicker } from "./testDatePicker";
import { createTestClock, createTestSystem } from "./testDevice";
import { computeSha256, createTestFileChunks } from "./testFileChunks";
import { createTestFiles } from "./testFiles";
import { createTestFileViewer } from "./testFileViewer";
import { createTestPickers } from "./testPickers";
import { createTestPrint, TestHtmlPreview } from "./testPrint";
import { createTestSharing } from "./testSharing";
import { createTestSqlite } from "./testSqlite";

export function createTestAdapters() {
  const clock = createTestClock();
  const files = createTestFiles();
  return {
    appVersion: "1.0.0",
    // Offline until a test calls `billing.setMode("grants")`, so the cached entitlement stays as set.
    billing: createFakeBilling({ mode: "offline" }),
    clipboard: createTestClipboard(),
    clock,
    computeSha256,
    createId: randomUUID,
    datePicker: createTestDatePicker(),
    fileChunks: createTestFileChunks(files),
    files,
    fileViewer: createTestFileViewer(),
    haptics: { playLongPress() {} },
    HtmlPreview: TestHtmlPreview,
    notifications: createSimulatedNotifications({ clock, platform: process.env.EXPO_OS }),
    pickers: createTestPickers(files),
    print: createTestPrint(files),
    sharing: createTestSharing(),
    sqlite: createTestSqlite(),
    system: createTestSystem(),
  };
}
