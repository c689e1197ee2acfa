import { useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { splitSearchTerms } from "@/src/lib/text";

import AppText from "../AppText";
import Button from "../Button";
import FieldFrame from "../fields/FieldFrame";
import InputBox from "../fields/InputBox";
import Inline from "../Inline";

/**
 * Asks before `onConfirm` runs, and stays open when it fails. With `requiredText` the user must
 * type that text first; case, accents and spacing are ignored. `children` appear under `message`.
 */
export default function Confirmation({
  message,
  requiredText,
  confirmLabel,
  cancelLabel = "Cancel",
  confirmVariant = "danger",
  onConfirm,
  onClose,
  children,
}) {
  const [typedText, setTypedText] = useState("");
  // On a small phone, only the field and the buttons fit above the keyboard.
  const isTyping = useKeyboardState((state) => state.isVisible) && Boolean(requiredText);
  const isConfirmable = !requiredText || normalizeText(typedText) === normalizeText(requiredText);
  const fieldLabel = `Type ${requiredText} to confirm`;

  async function confirmAction() {
    await onConfirm();
    onClose();
  }

  return (
    <>
      {isTyping ? null : <AppText color="secondaryText">{message}</AppText>}
      {isTyping ? null : children}
      {requiredText ? (
        <FieldFrame label={fieldLabel}>
          <InputBox
            label={fieldLabel}
            value={typedText}
            onChangeText={setTypedText}
            autoCorrect={false}
            isLast
          />
        </FieldFrame>
      ) : null}
      <Inline align="stretch">
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isDisabled={!isConfirmable}
          onPress={confirmAction}
        />
      </Inline>
    </>
  );
}

function normalizeText(text) {
  return splitSearchTerms(text).join(" ");
}
