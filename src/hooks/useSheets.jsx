import { useContext, useMemo } from "react";

import ActionList from "@/src/components/sheets/ActionList";
import Confirmation from "@/src/components/sheets/Confirmation";
import OptionList from "@/src/components/sheets/OptionList";
import TextPrompt from "@/src/components/sheets/TextPrompt";
import { SheetContext } from "@/src/contexts/SheetContext";

/**
 * Returns the functions that open a bottom sheet. Each takes `title`, an optional `subtitle`, and
 * the props of its content component. `openSheet` takes `renderContent(closeSheet)` instead.
 */
export function useSheets() {
  const openSheet = useContext(SheetContext);
  return useMemo(() => {
    function openContent(Content, { title, subtitle, ...props }) {
      openSheet({
        title,
        subtitle,
        renderContent: (closeSheet) => <Content {...props} onClose={closeSheet} />,
      });
    }

    return {
      openSheet,
      openActions: (options) => openContent(ActionList, options),
      openOptions: (options) => openContent(OptionList, options),
      openConfirmation: (options) => openContent(Confirmation, options),
      openTextPrompt: (options) => openContent(TextPrompt, options),
    };
  }, [openSheet]);
}
