import { memo } from "react";

import AppText from "@/src/components/AppText";
import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { formatChange, formatQuantity } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";

import FigurePair from "../FigurePair";
import TotalPanel from "../TotalPanel";

// Each `total` is one entry of summarizeRound.

export function ContentTotalPanel({ total }) {
  const { label, totalM3, changeM3 } = total;
  return (
    <TotalPanel
      label={label}
      value={formatQuantity(totalM3, "m³", 3)}
      caption={describeReadCount(total)}
      detail={changeM3 === null ? null : `${formatChange(changeM3, null, 3)} since last round`}
    />
  );
}

export function ContentTotals({ totals }) {
  return (
    <>
      <GroupCaption title="Totals and change since last round" />
      <RowGroup>
        {totals.map((total) => (
          <ContentTotalRow
            key={total.content}
            title={total.label}
            subtitle={describeReadCount(total)}
            totalM3={total.totalM3}
            changeM3={total.changeM3}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary">
        A tank that you leave blank keeps its balance. It counts in the total, but not in the
        change.
      </AppText>
    </>
  );
}

const ContentTotalRow = memo(function ContentTotalRow({ totalM3, changeM3, ...rowProps }) {
  const changeText = changeM3 === null ? null : formatChange(changeM3, "m³", 3);
  return (
    <ListRow
      {...rowProps}
      trailing={<FigurePair value={formatQuantity(totalM3, "m³", 3)} detail={changeText} />}
    />
  );
});

function describeReadCount({ readCount, tanks, notSoundedCount }) {
  return joinDetails([
    `${readCount} of ${tanks.length} read`,
    notSoundedCount > 0 && `${notSoundedCount} never sounded`,
  ]);
}
