import { getStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Resolves to "" for an empty clipboard, and also when the user refuses the paste on iOS. */
  readText: () => getStringAsync(),
};
