import { shareAsync } from "expo-sharing";

export const sharing = {
  /**
   * Opens the share sheet for a file:// `uri`, and also resolves when the user cancels. The
   * recipient sees the file's own name, and iOS takes the type from its extension.
   */
  shareFile: (uri, { mimeType, title } = {}) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
