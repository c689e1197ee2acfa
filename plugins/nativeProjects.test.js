import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { compileModsAsync } from "expo/config-plugins";
import { expect, it } from "vitest";

import { createTemporaryDirectory } from "@/tests/support/testSqlite";

import withoutAndroidBackup from "./withoutAndroidBackup";
import withoutIosBackup from "./withoutIosBackup";

/** Applies `plugin` to the project template that the installed Expo ships, and reads one file. */
async function readGeneratedFile(plugin, filePath) {
  const projectRoot = createTemporaryDirectory();
  const templatePath = "node_modules/expo/template.tgz";
  execFileSync("tar", ["-xzf", templatePath, "-C", projectRoot, "--strip-components=1"]);
  await compileModsAsync(plugin({ name: "HelloWorld", slug: "hello-world" }), { projectRoot });
  return readFileSync(path.join(projectRoot, filePath), "utf8");
}

it("excludes the app's files from Android's device transfer", async () => {
  const rules = await readGeneratedFile(
    withoutAndroidBackup,
    "android/app/src/main/res/xml/data_extraction_rules.xml",
  );

  expect(rules).toMatch(/<device-transfer>.*<exclude domain="file" path="." \/>/s);
});

it("excludes Documents from iOS backups before React Native starts", async () => {
  const source = await readGeneratedFile(withoutIosBackup, "ios/HelloWorld/AppDelegate.swift");

  expect(source).toMatch(/didFinishLaunching.*isExcludedFromBackup = true.*let factory =/s);
});
