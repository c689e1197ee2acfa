import { useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/src/theme";

import ScrollBody from "./ScrollBody";
import StackScreen from "./StackScreen";

/** Room under the focused field for its error message. */
const MESSAGE_CLEARANCE = 2 * SPACING.xxl;

/** A StackScreen that scrolls the focused field clear of the keyboard and the footer. */
export default function FormScreen({ children, ...screenProps }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <StackScreen
      {...screenProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <ScrollBody
        ScrollComponent={KeyboardAwareScrollView}
        bottomOffset={footerHeight + MESSAGE_CLEARANCE}
      >
        {children}
      </ScrollBody>
    </StackScreen>
  );
}
