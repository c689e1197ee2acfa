import QueryContent from "./QueryContent";
import StackScreen from "./StackScreen";

/**
 * For a pushed screen that needs its record before it can render: `children(data)` returns the
 * whole screen. Loaded data stays on screen when a refetch fails, so a form keeps its input.
 */
export default function QueryScreen({ query, title, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={query} />
    </StackScreen>
  );
}
