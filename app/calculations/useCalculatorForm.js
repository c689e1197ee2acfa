import { useForm, useWatch } from "react-hook-form";

/** A lone minus sign is a direction or sign chosen before the digits. */
const BLANK_VALUES = ["", "-", null];

/**
 * A form whose results follow each keystroke. `values` is the current field text, and
 * `getFieldProps(name, errors)` binds a field and hides its error while it is blank and untouched.
 */
export function useCalculatorForm(defaultValues) {
  const form = useForm({ defaultValues });
  const { control } = form;
  const { touchedFields, isDirty } = form.formState;
  const values = useWatch({ control });

  function getFieldProps(name, errors) {
    const isErrorVisible = touchedFields[name] || !BLANK_VALUES.includes(values[name]);
    return { control, name, errorMessage: isErrorVisible ? errors[name] : undefined };
  }

  function setFieldValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
  }

  return { control, values, isDirty, getFieldProps, setFieldValue, resetForm: form.reset };
}
