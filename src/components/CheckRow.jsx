import Icon from "./Icon";
import ListRow from "./ListRow";

/** A row that is a checkbox as a whole, which is easier to hit with gloves than a switch. */
export default function CheckRow({ isChecked, onChange, trailing = null, ...rowProps }) {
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
