import { createElement } from "react";

/** Has the real adapter's shape on each platform; jest-expo sets EXPO_OS. */
export function createTestDatePicker() {
  if (process.env.EXPO_OS !== "android") {
    return {
      Calendar: ({ onSelect }) => createElement("Calendar", { "aria-label": "Calendar", onSelect }),
    };
  }
  let dialogProps;
  return {
    openDialog(props) {
      dialogProps = props;
    },
    confirmDialog: (day) => dialogProps.onSelect(day),
  };
}
