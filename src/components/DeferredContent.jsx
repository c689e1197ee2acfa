import { useDeferredValue } from "react";

/** Updates `children` in an interruptible render, so they never delay a keystroke. */
export default function DeferredContent({ children }) {
  return useDeferredValue(children);
}
