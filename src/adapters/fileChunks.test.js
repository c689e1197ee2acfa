import { beforeEach, expect, it, vi } from "vitest";

import { fileChunks } from "./fileChunks";

const { handle, openHandle } = vi.hoisted(() => {
  const fileHandle = { offset: 0, readBytes: vi.fn(), writeBytes: vi.fn(), close: vi.fn() };
  return { handle: fileHandle, openHandle: vi.fn(() => fileHandle) };
});

vi.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r", Append: "wa" },
  File: class {
    exists = true;
    open = openHandle;
  },
}));

beforeEach(() => {
  vi.resetAllMocks();
});

it("reads from the given offset", async () => {
  const content = Uint8Array.of(10, 11, 12, 13);
  handle.readBytes.mockImplementation((count) =>
    content.slice(handle.offset, handle.offset + count),
  );

  expect(await fileChunks.readChunk("file:///a", 1, 2)).toEqual(Uint8Array.of(11, 12));
});

it("writes through a handle in append mode", async () => {
  await fileChunks.appendChunk("file:///a", Uint8Array.of(1));

  expect(openHandle).toHaveBeenCalledWith("wa");
});

it("closes the handle when the disk is full", async () => {
  handle.writeBytes.mockImplementation(() => {
    throw new Error("No space left on device");
  });

  await expect(fileChunks.appendChunk("file:///a", Uint8Array.of(1))).rejects.toThrow("No space");
  expect(handle.close).toHaveBeenCalledOnce();
});
