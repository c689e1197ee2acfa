import Icon from "../Icon";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";

/** One choice among `options` (`{ value, label, detail? }`). */
export default function OptionList({ options, value, onSelect, onClose }) {
  function selectOption(option) {
    onClose();
    return onSelect(option.value);
  }

  return (
    <RowGroup>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.detail}
          trailing={option.value === value ? <Icon name="checkmark" color="accent" /> : null}
          onPress={() => selectOption(option)}
        />
      ))}
    </RowGroup>
  );
}
