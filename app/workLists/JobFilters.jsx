import FilterChips from "@/src/components/FilterChips";
import { useSheets } from "@/src/hooks/useSheets";
import { groupJobsBySystem, LIBRARY_JOBS } from "@/src/lib/jobLibrary";
import { formatCount } from "@/src/lib/text";

/**
 * `filter` is `{ kind, system?, jobs? }`, where `kind` is "all", "system" or "selected". The
 * "selected" filter holds a snapshot of `selectedJobs`, so a job unticked by mistake stays visible.
 */
export default function JobFilters({ filter, selectedJobs, onChange }) {
  const { openOptions } = useSheets();
  const options = [
    { value: "all", label: `All ${LIBRARY_JOBS.length}` },
    { value: "system", label: "By system" },
  ];
  if (selectedJobs.length > 0 || filter.kind === "selected") {
    options.push({ value: "selected", label: `Selected ${selectedJobs.length}` });
  }

  function selectSystem(system) {
    onChange({ kind: "system", system, jobs: LIBRARY_JOBS.filter((job) => job.system === system) });
  }

  function openSystems() {
    openOptions({
      title: "Choose a system",
      options: groupJobsBySystem(LIBRARY_JOBS).map(({ system, jobs }) => ({
        value: system,
        label: system,
        detail: formatCount(jobs.length, "job"),
      })),
      value: filter.system,
      onSelect: selectSystem,
    });
  }

  function selectKind(kind) {
    if (kind === "system") openSystems();
    else if (kind === "selected") onChange({ kind, jobs: selectedJobs });
    else onChange({ kind });
  }

  return <FilterChips options={options} value={filter.kind} onChange={selectKind} />;
}
