import { useLayoutEffect, useRef } from "react";

/**
 * Calls `onChange(value)` when the JSON of `value` changes, and not on mount. It runs before the
 * frame is drawn, so state that `onChange` sets appears together with the change.
 */
export function useChangeEffect(value, onChange) {
  const json = JSON.stringify(value);
  const previousJsonRef = useRef(json);

  useLayoutEffect(() => {
    if (json === previousJsonRef.current) return;
    previousJsonRef.current = json;
    onChange(value);
  });
}
