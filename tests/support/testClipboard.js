/** The clipboard adapter, plus `setText(text)`. */
export function createTestClipboard() {
  let clipboardText = "";
  return {
    readText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}
