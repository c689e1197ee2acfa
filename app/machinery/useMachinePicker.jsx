import { useState } from "react";

import AppText from "@/src/components/AppText";
import SearchInput from "@/src/components/fields/SearchInput";
import OptionList from "@/src/components/sheets/OptionList";
import { useSheets } from "@/src/hooks/useSheets";
import { buildLogSearchPatterns } from "@/src/lib/logSearch";

export const NO_MACHINE_OPTION = { value: null, label: "None" };
/** Up to this many machines fit the sheet without scrolling, so they need no search. */
const MAX_UNSEARCHED_COUNT = 7;

/** Returns `openMachinePicker({ machines, value, onSelect, subtitle? })`. */
export function useMachinePicker() {
  const { openSheet } = useSheets();
  return function openMachinePicker({ subtitle, ...optionProps }) {
    openSheet({
      title: "Choose machinery",
      subtitle,
      renderContent: (closeSheet) => <MachineOptions {...optionProps} onClose={closeSheet} />,
    });
  };
}

function MachineOptions({ machines, ...listProps }) {
  const [query, setQuery] = useState("");
  const options = filterMachines(machines, query).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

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

function filterMachines(machines, query) {
  const patternGroups = buildLogSearchPatterns(query);
  return machines.filter(({ searchText }) =>
    patternGroups.every((patterns) => patterns.some((pattern) => searchText.includes(pattern))),
  );
}
