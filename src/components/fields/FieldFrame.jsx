import { useContext, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../AppText";
import FieldMessage from "./FieldMessage";
import { FieldRowContext } from "./FieldRow";

/** A field's label, with its hint or error below. Inside a FieldRow, the row shows the message. */
export default function FieldFrame({ label, hint, errorMessage, children }) {
  const setRowMessage = useContext(FieldRowContext);

  useLayoutEffect(() => {
    if (!setRowMessage || !(hint || errorMessage)) return undefined;
    setRowMessage({ hint, errorMessage });
    return () => setRowMessage(null);
  }, [setRowMessage, hint, errorMessage]);

  return (
    <View style={[styles.frame, setRowMessage && styles.rowCell]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {setRowMessage ? null : <FieldMessage hint={hint} errorMessage={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  rowCell: { flex: 1 },
});
