import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";

import { pickers } from "./pickers";

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: vi.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

beforeEach(() => {
  vi.resetAllMocks();
  Platform.Version = "26.4";
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

it("returns nothing when the user cancels", async () => {
  expect(await pickers.pickDocument()).toBeNull();
  expect(await pickers.pickDocuments()).toEqual([]);
});

it.each([
  ["IMG_0412.HEIC", "IMG_0412.jpg"],
  [null, "Photo.jpg"],
])("names the converted photo %s as %s", async (fileName, expectedName) => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///cache/a.jpg", fileName, mimeType: "image/jpeg" }],
  });

  expect(await pickers.pickPhoto()).toEqual({ uri: "file:///cache/a.jpg", name: expectedName });
});

it("keeps the extension of a HEIC photo that Android copies to a .jpeg uri", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///cache/a.jpeg", fileName: "1000412.heic", mimeType: "image/heic" }],
  });

  expect((await pickers.pickPhoto()).name).toBe("1000412.heic");
});

it.each([
  ["Boiler manual", "application/pdf", "Boiler manual.pdf"],
  ["Scan 12.03.2027", "application/pdf", "Scan 12.03.2027.pdf"],
  ["tables.tsv", "text/plain", "tables.tsv"],
  ["alarm history", undefined, "alarm history"],
])("names the document %j of type %s as %j", async (name, mimeType, expectedName) => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///cache/a", name, mimeType }],
  });

  expect((await pickers.pickDocument()).name).toBe(expectedName);
});

it("picks a photo with the document picker from iOS 27.1", async () => {
  Platform.Version = "27.1.2";

  await pickers.pickPhoto();

  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ type: ["image/*"] }]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
