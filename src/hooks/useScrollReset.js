import { useRef } from "react";

import { useChangeEffect } from "./useChangeEffect";

/** Returns the `ref` for a CardList that scrolls to its top when `value`, such as a query, changes. */
export function useScrollReset(value) {
  const listRef = useRef(null);
  useChangeEffect(value, () => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  });
  return listRef;
}
