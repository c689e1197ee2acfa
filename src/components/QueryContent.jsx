import { StyleSheet, View } from "react-native";

import ErrorState from "./ErrorState";

/**
 * Renders `children(data)` once `query` has data, and an error with a retry when it fails. Local
 * reads finish within a few frames, so loading keeps the space empty instead of flashing a spinner.
 */
export default function QueryContent({ query, children }) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (query.data === undefined)
    return <View role="progressbar" aria-label="Loading" style={styles.placeholder} />;
  return children(query.data);
}

const styles = StyleSheet.create({ placeholder: { flex: 1 } });
