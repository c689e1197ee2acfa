export const TODAY = "2027-03-11";

export function createTestClock() {
  let now = `${TODAY}T10:00:00Z`;
  let timeZone = "UTC";
  return {
    getNow: () => new Date(now),
    getTimeZone: () => timeZone,
    setNow(instant) {
      now = instant;
    },
    setTimeZone(ianaName) {
      timeZone = ianaName;
    },
  };
}

/** The system adapter, plus `emitForeground()` and `emitBackButton()`. */
export function createTestSystem() {
  const foregroundListeners = new Set();
  const backButtonListeners = new Set();
  return {
    getFontScale: () => 1,
    hideSplashScreen() {},
    setBackgroundColor() {},
    subscribeToFontScale: () => ({ remove() {} }),
    subscribeToForeground: (listener) => addListener(foregroundListeners, listener),
    subscribeToBackButton: (listener) => addListener(backButtonListeners, listener),
    emitForeground: () => [...foregroundListeners].forEach((listener) => listener()),
    emitBackButton: () => [...backButtonListeners].reverse().some((listener) => listener()),
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
