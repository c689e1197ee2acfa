import { useCallback, useState } from "react";

/**
 * The jobs that the user has ticked, in that order. Typed tasks become `customJobs`, which have the
 * shape of library jobs and stay listed when unticked.
 */
export function useJobSelection() {
  const [selectedJobs, setSelectedJobs] = useState([]);
  const [customJobs, setCustomJobs] = useState([]);

  const toggleJob = useCallback((job) => {
    setSelectedJobs((jobs) =>
      jobs.includes(job) ? jobs.filter((candidate) => candidate !== job) : [...jobs, job],
    );
  }, []);

  function addCustomJob(text) {
    const job = { id: `custom-${customJobs.length}`, system: "Own tasks", text, isCustom: true };
    setCustomJobs([...customJobs, job]);
    setSelectedJobs([...selectedJobs, job]);
  }

  return { selectedJobs, customJobs, toggleJob, addCustomJob };
}
