import { files } from "../files";
import { fileViewer } from "../fileViewer";
import { createNotifications } from "../notifications";
import { pickers } from "../pickers";
import { sharing } from "../sharing";

export function createRecordAdapters() {
  return { files, pickers, sharing, fileViewer, notifications: createNotifications() };
}
