import { useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAdapters } from "@/src/contexts/AdaptersContext";
import { SheetContext } from "@/src/contexts/SheetContext";

import { hideToast } from "../toast";
import Sheet from "./Sheet";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Draws the open sheets above `children`. They are ordinary views instead of native modals, because
 * iOS drops a modal that opens while another closes, and a native modal covers the toast.
 */
export default function SheetHost({ children }) {
  const { system } = useAdapters();
  const [sheets, setSheets] = useState([]);
  const hasOpenSheet = sheets.length > 0;
  const isIgnoringTouchesRef = useRef(false);

  // The title identifies a sheet, so a double tap opens it once.
  const openSheet = useCallback((sheet) => {
    Keyboard.dismiss();
    hideToast();
    setSheets((openSheets) => [...openSheets.filter(({ title }) => title !== sheet.title), sheet]);
  }, []);

  function closeSheet(sheet) {
    setSheets((openSheets) => openSheets.filter((candidate) => candidate !== sheet));
  }

  useEffect(() => {
    if (!hasOpenSheet) return undefined;
    const subscription = system.subscribeToBackButton(() => {
      setSheets((openSheets) => openSheets.slice(0, -1));
      return true;
    });
    return () => subscription.remove();
  }, [system, hasOpenSheet]);

  // A sheet that opens or closes puts another button under the finger, such as "Delete" or "Save".
  useEffect(() => {
    isIgnoringTouchesRef.current = true;
    const timeoutId = setTimeout(() => {
      isIgnoringTouchesRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [sheets]);

  return (
    <SheetContext value={openSheet}>
      <View
        testID="sheetHost"
        onStartShouldSetResponderCapture={() => isIgnoringTouchesRef.current}
        style={styles.content}
      >
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
          {children}
        </View>
        {sheets.map((sheet) => (
          <Sheet
            key={sheet.title}
            title={sheet.title}
            subtitle={sheet.subtitle}
            isCovered={sheet !== sheets.at(-1)}
            onClose={() => closeSheet(sheet)}
          >
            {sheet.renderContent(() => closeSheet(sheet))}
          </Sheet>
        ))}
      </View>
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
