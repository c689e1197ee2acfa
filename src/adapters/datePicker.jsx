import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

// The picker exchanges instants. Noon in GMT on both sides keeps the calendar day from shifting.

/**
 * Android offers a dialog (`openDialog`) and iOS an inline view (`Calendar`), which the app shows
 * in a sheet. Both take `day` and call `onSelect(day)`.
 */
export const datePicker = Platform.select({
  android: { openDialog: (props) => DateTimePickerAndroid.open(buildPickerProps(props)) },
  ios: { Calendar: InlineCalendar },
});

function InlineCalendar({ day, onSelect, colorScheme, accentColor }) {
  return (
    <DateTimePicker
      {...buildPickerProps({ day, onSelect })}
      display="inline"
      themeVariant={colorScheme}
      accentColor={accentColor}
    />
  );
}

function buildPickerProps({ day, onSelect }) {
  return {
    mode: "date",
    timeZoneName: "GMT",
    value: new Date(`${day}T12:00:00Z`),
    onValueChange: (_event, date) => onSelect(date.toISOString().slice(0, 10)),
  };
}
