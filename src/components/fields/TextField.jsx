import { memo } from "react";
import { useController } from "react-hook-form";

import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/** A text input bound to the form field `name`. `errorMessage` overrides the form's own error. */
function TextField({ control, name, label, hint, errorMessage, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const visibleError = errorMessage ?? fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={visibleError}>
      <InputBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(visibleError)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export default memo(TextField);
