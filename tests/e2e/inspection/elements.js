/** react-native-web gives this attribute to each outermost Text, and to inputs. */
export const TEXT_SELECTOR = "[dir=auto]:not(input, textarea)";
export const CONTROL_SELECTOR = "button, input, textarea, [role=radio], [role=checkbox]";

export function listVisibleElements(selector) {
  return [...document.querySelectorAll(`#root :is(${selector})`)].filter((element) =>
    element.checkVisibility(),
  );
}

export function describeElement(element) {
  return `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`;
}
