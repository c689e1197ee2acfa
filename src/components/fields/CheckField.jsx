import { useController } from "react-hook-form";

import CheckRow from "../CheckRow";
import RowGroup from "../RowGroup";

export default function CheckField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <CheckRow title={label} subtitle={hint} isChecked={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
