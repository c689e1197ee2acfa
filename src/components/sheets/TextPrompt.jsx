import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAsyncAction } from "@/src/hooks/useAsyncAction";

import Button from "../Button";
import TextField from "../fields/TextField";

/** Asks for one text, validated by `schema`, and stays open when `onSubmit(text)` fails. */
export default function TextPrompt({
  schema,
  initialText = "",
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { runAction: submitText } = useAsyncAction(
    handleSubmit(async ({ text }) => {
      await onSubmit(text);
      onClose();
    }),
  );

  return (
    <>
      <TextField
        {...fieldProps}
        control={control}
        name="text"
        autoFocus
        isLast
        onSubmitEditing={() => submitText()}
      />
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
}
