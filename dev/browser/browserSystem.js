import { coreAdapters } from "@/src/adapters/coreAdapters";

/** Escape stands in for Android's back button, and the root's text-size-adjust for the font scale. */
export const browserSystem = {
  ...coreAdapters.system,
  getFontScale: () => parseFloat(document.documentElement.style.textSizeAdjust || "100%") / 100,
  subscribeToBackButton: subscribeToEscapeKey,
  subscribeToFontScale: subscribeToRootStyle,
};

function subscribeToEscapeKey(listener) {
  function handleKeyUp(event) {
    if (event.key === "Escape") listener();
  }
  window.addEventListener("keyup", handleKeyUp);
  return { remove: () => window.removeEventListener("keyup", handleKeyUp) };
}

function subscribeToRootStyle(listener) {
  const observer = new MutationObserver(listener);
  observer.observe(document.documentElement, { attributeFilter: ["style"] });
  return { remove: () => observer.disconnect() };
}
