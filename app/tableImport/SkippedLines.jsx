import { useState } from "react";

import { shortenLine } from "@/src/calibration/parsing/textLines";
import FieldFrame from "@/src/components/fields/FieldFrame";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import TextButton from "@/src/components/TextButton";
import { formatCount } from "@/src/lib/text";

const INITIAL_COUNT = 3;
const PAGE_SIZE = 30;

/** The lines that are neither rows nor column headings. Pressing one edits or restores it. */
export default function SkippedLines({ lines, onPressLine }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (lines.length === 0) return null;
  const nextCount = Math.min(PAGE_SIZE, lines.length - visibleCount);
  return (
    <FieldFrame label={formatCount(lines.length, "skipped line")}>
      <RowGroup>
        {lines.slice(0, visibleCount).map((line) => (
          <ListRow
            key={line.lineNumber}
            title={shortenLine(line.text)}
            titleVariant="figureSmall"
            titleLineCount={2}
            subtitle={`Line ${line.lineNumber}`}
            onPress={() => onPressLine(line)}
          />
        ))}
      </RowGroup>
      {nextCount > 0 ? (
        <TextButton
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </FieldFrame>
  );
}
