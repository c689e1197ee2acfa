import { useController } from "react-hook-form";

import SegmentedControl from "../SegmentedControl";
import FieldFrame from "./FieldFrame";

export default function SegmentedField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
