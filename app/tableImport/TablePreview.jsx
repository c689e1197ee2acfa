import { memo } from "react";

import Banner from "@/src/components/Banner";

import ColumnRoles from "./ColumnRoles";
import SkippedLines from "./SkippedLines";
import TableCard from "./TableCard";
import TableErrors from "./TableErrors";
import UnitFields from "./UnitFields";
import { useTableEditing } from "./useTableEditing";

/** Shows how `source` was read as the resolved `table`, and lets the user change each part. */
export default function TablePreview({ warnings, ...detailProps }) {
  const hasUnits = detailProps.table.unitQuestions.length === 0;
  return (
    <>
      {hasUnits
        ? warnings.map((message) => <Banner key={message} tone="warning" message={message} />)
        : null}
      <TableDetails {...detailProps} />
    </>
  );
}

// Memoized, so that typing a capacity does not draw the curve and every column again.
const TableDetails = memo(function TableDetails({ source, table, onChange }) {
  const editing = useTableEditing(source, onChange);
  const hasCurve = table.calibration.length > 0 && table.unitQuestions.length === 0;
  return (
    <>
      <TableErrors errors={table.errors} editing={editing} />
      {table.columns.length > 0 ? (
        <>
          <UnitFields table={table} choices={source.choices} onChange={editing.changeChoices} />
          {hasCurve ? <TableCard table={table} /> : null}
          <ColumnRoles columns={table.columns} onPressColumn={editing.openRoleOptions} />
        </>
      ) : null}
      <SkippedLines lines={table.skippedLines} onPressLine={editing.openLineEditor} />
    </>
  );
});
