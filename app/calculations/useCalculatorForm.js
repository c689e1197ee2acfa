import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useStableCallback } from "@/src/hooks/useStableCallback";

/** A lone minus sign is a direction or sign chosen before the digits. */
const BLANK_VALUES = ["", "-", null];

/**
 * A form whose results follow each keystroke. `values` is the current field text, and
 * `getFieldProps(name, errors)` binds a field and hides its error while it is blank and untouched.
 * `onChange(values)` runs within the change event, so state that it sets needs no second render.
 */
export function useCalculatorForm(defaultValues, onChange) {
  const form = useForm({ defaultValues });
  const { control, subscribe } = form;
  const { touchedFields, isDirty } = form.formState;
  const values = useWatch({ control });

  const callback = useStableCallback((state) => onChange?.({ ...state.values }));
  useEffect(() => subscribe({ formState: { values: true }, callback }), [subscribe, callback]);

  function getFieldProps(name, errors) {
    const isErrorVisible = touchedFields[name] || !BLANK_VALUES.includes(values[name]);
    return { control, name, errorMessage: isErrorVisible ? errors[name] : undefined };
  }

  function setFieldValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
  }

  return { control, values, isDirty, getFieldProps, setFieldValue, resetForm: form.reset };
}
