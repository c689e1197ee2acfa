import { memo } from "react";

import { useStableCallback } from "@/src/hooks/useStableCallback";

/** Like React's memo, except that a new function in the prop `handlerName` causes no render. */
export function memoizeControl(Component, handlerName) {
  const MemoizedComponent = memo(Component);
  return function MemoizedControl(props) {
    const handler = useStableCallback((...parameters) => props[handlerName]?.(...parameters));
    const stableProps = { ...props, [handlerName]: handler };
    return <MemoizedComponent {...stableProps} />;
  };
}
