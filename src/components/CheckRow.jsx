import Icon from "./Icon";
import ListRow from "./ListRow";
import { memoizeControl } from "./memoizeControl";

/** A row that is a checkbox as a whole, which is easier to hit with gloves than a switch. */
function CheckRow({ isChecked, onChange, trailing = null, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "accent" : "captionText"}
        />
      }
      trailing={trailing}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export default memoizeControl(CheckRow, "onChange");
