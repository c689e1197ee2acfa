import { FONTS } from "@/src/theme";

const INPUT_STYLE = {
  flex: 1,
  padding: 14,
  border: "1px solid gray",
  borderRadius: 8,
  font: `17px ${FONTS.regular}`,
};

export default function BrowserCalendar({ day, onSelect, colorScheme }) {
  function handleChange({ target }) {
    if (target.value) onSelect(target.value);
  }

  return (
    <input
      type="date"
      aria-label="Calendar"
      max="9999-12-31"
      defaultValue={day}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
}
