import { ActivityIndicator } from "react-native";

import ListRow from "@/src/components/ListRow";
import { useColors } from "@/src/contexts/ThemeContext";
import { useAsyncAction } from "@/src/hooks/useAsyncAction";

/** A ListRow that shows a spinner while `onPress` waits for the store. */
export default function StoreActionRow({ onPress, ...rowProps }) {
  const colors = useColors();
  const { runAction, isPending } = useAsyncAction(onPress);
  return (
    <ListRow
      {...rowProps}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.captionText} /> : null}
      onPress={runAction}
    />
  );
}
