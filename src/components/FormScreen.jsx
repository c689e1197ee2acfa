import { createContext, memo, useContext, useEffect, useRef, useState } from "react";
import { KeyboardAwareScrollView, KeyboardEvents } from "react-native-keyboard-controller";

import { useStableCallback } from "@/src/hooks/useStableCallback";
import { SPACING } from "@/src/theme";

import ScrollBody from "./ScrollBody";
import StackScreen from "./StackScreen";

/** Room under the focused field for its error message. */
const MESSAGE_CLEARANCE = 2 * SPACING.xxl;

const SlotContext = createContext(null);

/**
 * A StackScreen that scrolls the focused field clear of the keyboard and the footer. The props that
 * change with a keystroke reach their slots through a context, so the header and the animated
 * keyboard views around them do not render again.
 */
export default function FormScreen({ title, subtitle, action, toolbar, footer, children }) {
  const handleAction = useStableCallback(() => action.onPress());
  return (
    <SlotContext value={{ subtitle, toolbar, footer, children }}>
      <FormFrame
        title={title}
        actionIcon={action?.icon}
        actionLabel={action?.label}
        onAction={handleAction}
        hasSubtitle={Boolean(subtitle)}
        hasToolbar={Boolean(toolbar)}
        hasFooter={Boolean(footer)}
      />
    </SlotContext>
  );
}

const FormFrame = memo(function FormFrame({
  title,
  actionIcon,
  actionLabel,
  onAction,
  hasSubtitle,
  hasToolbar,
  hasFooter,
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef(null);

  // A toolbar shrinks after the scroll distance is calculated, which can move the field under it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
      scrollRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <StackScreen
      title={title}
      subtitle={hasSubtitle ? <Slot name="subtitle" /> : null}
      action={actionIcon ? { icon: actionIcon, label: actionLabel, onPress: onAction } : null}
      toolbar={hasToolbar ? <Slot name="toolbar" /> : null}
      footer={hasFooter ? <Slot name="footer" /> : null}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <ScrollBody
        ref={scrollRef}
        ScrollComponent={KeyboardAwareScrollView}
        bottomOffset={footerHeight + MESSAGE_CLEARANCE}
      >
        <Slot name="children" />
      </ScrollBody>
    </StackScreen>
  );
});

function Slot({ name }) {
  return useContext(SlotContext)[name];
}
