import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { showToast } from "@/src/components/toast";

import { useDiscardGuard } from "./useDiscardGuard";

/**
 * A form for a whole screen: it validates with `schema` and asks before changes are discarded.
 * `submitForm()` calls `onSubmit` with the parsed values.
 */
export function useRecordForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: "onTouched" });
  const runUnguarded = useDiscardGuard(form.formState.isDirty);

  function submitForm() {
    return form.handleSubmit(
      (values) => runUnguarded(() => onSubmit(values)),
      () => showToast("Check the fields marked in red.", { tone: "danger" }),
    )();
  }

  return { ...form, submitForm, runUnguarded };
}
