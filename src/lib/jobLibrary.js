import jobs from "@/src/data/jobLibrary.json";

/** `{ id, system, text }`, ordered by system. Tasks store the ids, so an id is never reassigned. */
export const LIBRARY_JOBS = jobs;

const SYSTEMS_BY_JOB_ID = new Map(jobs.map((job) => [job.id, job.system]));

/** Returns undefined when `libraryJobId` is null or unknown. */
export function getJobSystem(libraryJobId) {
  return SYSTEMS_BY_JOB_ID.get(libraryJobId);
}

/** Returns `{ system, jobs }` groups, in order of first appearance. */
export function groupJobsBySystem(libraryJobs) {
  const groupsBySystem = new Map();
  for (const job of libraryJobs) {
    const { system } = job;
    if (!groupsBySystem.has(system)) groupsBySystem.set(system, { system, jobs: [] });
    groupsBySystem.get(system).jobs.push(job);
  }
  return [...groupsBySystem.values()];
}
