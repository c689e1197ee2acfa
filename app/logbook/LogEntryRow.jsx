import ListRow from "@/src/components/ListRow";

import { describeEntryContext } from "./describeEntry";
import EntryStatusChip from "./EntryStatusChip";

/** An entry in full, for a list whose headings give the day and the kind. */
export default function LogEntryRow({ entry, onOpenActions }) {
  return (
    <ListRow
      title={entry.text}
      titleVariant="body"
      subtitle={describeEntryContext(entry)}
      trailing={<EntryStatusChip entry={entry} />}
      onOpenActions={onOpenActions}
    />
  );
}
