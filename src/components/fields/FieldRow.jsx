import { createContext, useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";

import Inline from "../Inline";
import Stack from "../Stack";
import FieldMessage from "./FieldMessage";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

export const FieldRowContext = createContext(null);

/** Two fields side by side, with their messages at full width. Large system text stacks them. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const [messagesByLabel, setMessagesByLabel] = useState({});
  const setRowMessage = useCallback(
    (label, message) => setMessagesByLabel((messages) => ({ ...messages, [label]: message })),
    [],
  );

  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <Stack>{children}</Stack>;
  return (
    <Stack gap="xs">
      <Inline align="flex-end" wraps>
        <FieldRowContext value={setRowMessage}>{children}</FieldRowContext>
      </Inline>
      {Object.entries(messagesByLabel).map(([label, message]) => (
        <FieldMessage key={label} {...message} />
      ))}
    </Stack>
  );
}
