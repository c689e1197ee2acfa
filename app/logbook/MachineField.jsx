import { useState } from "react";
import { useController } from "react-hook-form";

import AppText from "@/src/components/AppText";
import PickerBox from "@/src/components/fields/PickerBox";
import SearchInput from "@/src/components/fields/SearchInput";
import OptionList from "@/src/components/sheets/OptionList";
import { useSheets } from "@/src/hooks/useSheets";
import { splitSearchTerms } from "@/src/lib/text";

const NO_MACHINE_OPTION = { value: null, label: "None" };
/** Up to this many machines fit the sheet without scrolling, so they need no search. */
const MAX_UNSEARCHED_COUNT = 7;

/** Picks the form's `machineryId`. Renders nothing for a vessel without machinery. */
export default function MachineField({ control, machines }) {
  const { field } = useController({ control, name: "machineryId" });
  const { openSheet } = useSheets();
  if (machines.length === 0) return null;

  function openMachineOptions() {
    openSheet({
      title: "Machinery",
      renderContent: (closeSheet) => (
        <MachineOptions
          machines={machines}
          value={field.value}
          onSelect={field.onChange}
          onClose={closeSheet}
        />
      ),
    });
  }

  return (
    <PickerBox
      label="Machinery"
      hint="Optional. The entry then shows in that machine's history."
      text={machines.find((machine) => machine.id === field.value)?.name}
      placeholder={NO_MACHINE_OPTION.label}
      onPress={openMachineOptions}
    />
  );
}

function MachineOptions({ machines, ...listProps }) {
  const [query, setQuery] = useState("");
  const terms = splitSearchTerms(query);
  const options = machines
    .filter((machine) => terms.every((term) => machine.searchText.includes(term)))
    .map((machine) => ({ value: machine.id, label: machine.name }));

  return (
    <>
      {machines.length > MAX_UNSEARCHED_COUNT ? (
        <SearchInput label="Search machinery" value={query} onChangeText={setQuery} />
      ) : null}
      {options.length === 0 ? (
        <AppText color="secondaryText">No machine has that name.</AppText>
      ) : null}
      <OptionList options={[NO_MACHINE_OPTION, ...options]} {...listProps} />
    </>
  );
}
