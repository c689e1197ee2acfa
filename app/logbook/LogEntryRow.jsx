import ListRow from "@/src/components/ListRow";

import { describeEntryContext } from "./describeEntry";
import EntryStatusChip from "./EntryStatusChip";
import { useEntryActions } from "./useEntryActions";

/** An entry in full, for a list whose headings give the day and the kind. */
export default function LogEntryRow({ entry }) {
  const openEntryActions = useEntryActions();
  return (
    <ListRow
      title={entry.text}
      titleVariant="body"
      subtitle={describeEntryContext(entry)}
      trailing={<EntryStatusChip entry={entry} />}
      onOpenActions={() => openEntryActions(entry)}
    />
  );
}
