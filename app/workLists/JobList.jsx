import { memo } from "react";

import CardList from "@/src/components/CardList";
import CheckRow from "@/src/components/CheckRow";
import StatusChip from "@/src/components/StatusChip";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { groupJobsBySystem } from "@/src/lib/jobLibrary";

const MemoizedJobRow = memo(JobRow);

/**
 * Shows `jobs` grouped by system. A job that is already among `tasks` is marked but stays
 * selectable, because the same job can be due on a second unit.
 */
export default function JobList({ jobs, tasks, selection, ...listProps }) {
  const isNarrow = useIsNarrowLayout();
  const listedJobIds = new Set(tasks.map((task) => task.libraryJobId));
  const sections = groupJobsBySystem(jobs).map((group) => ({
    key: group.system,
    title: `${group.system} · ${group.jobs.length}`,
    data: group.jobs,
  }));

  function renderJob(job) {
    return (
      <MemoizedJobRow
        job={job}
        isSelected={selection.selectedJobs.includes(job)}
        isListed={listedJobIds.has(job.id)}
        isNarrow={isNarrow}
        onToggle={selection.toggleJob}
      />
    );
  }

  return (
    <CardList
      // Different results mount a new list, which starts at the top and renders only its first rows.
      key={`${jobs[0]?.id}/${jobs.length}`}
      {...listProps}
      sections={sections}
      renderRow={renderJob}
      initialNumToRender={12}
    />
  );
}

function JobRow({ job, isSelected, isListed, isNarrow, onToggle }) {
  return (
    <CheckRow
      title={job.text}
      titleVariant="body"
      subtitle={isListed && isNarrow ? "On list" : null}
      isChecked={isSelected}
      trailing={isListed && !isNarrow ? <StatusChip label="On list" tone="accent" /> : null}
      onChange={() => onToggle(job)}
    />
  );
}
