import { files } from "../files";
import { pickers } from "../pickers";
import { sharing } from "../sharing";

export function createRecordAdapters() {
  return { files, pickers, sharing };
}
