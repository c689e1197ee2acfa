import { searchJobs } from "@/src/lib/jobSearch";

/** A task's `query` finds its library job, and its `text` replaces that job's wording. */
const WORK_LISTS = [
  {
    name: "Saturday safety routine",
    hoursAgo: 120,
    isLogged: true,
    tasks: [
      { query: "emergency generator batteries", status: "Done" },
      { query: "emergency fire pump hoses", status: "Done" },
      { query: "lifeboat engine astern", status: "Done" },
      { query: "bilge well alarms", status: "Done" },
    ],
  },
  {
    name: "Next long port stay",
    hoursAgo: 96,
    tasks: [
      { query: "ME crankcase inspection" },
      { query: "ME crankshaft deflections" },
      { query: "pistons scavenge ports" },
      { query: "water wash economiser" },
    ],
  },
  {
    name: "No.3 Generator 2000-hour service",
    hoursAgo: 48,
    isLogged: true,
    tasks: [
      { query: "DG sump oil", text: "Change No.3 Generator sump oil", status: "Done" },
      { query: "DG tappet clearances", text: "Adjust No.3 Generator tappets", status: "Done" },
      { query: "DG injectors spray", status: "InProgress" },
      { query: "DG overspeed" },
      { query: "DG peak pressures" },
    ],
  },
  {
    name: "Before arrival Rotterdam",
    hoursAgo: 0,
    tasks: [
      {
        query: "compressor delivery valves",
        text: "Overhaul No.1 starting air compressor valves",
        status: "InProgress",
      },
      { query: "emergency steering" },
      { query: "sea chest strainers" },
      { text: "Prepare sludge hose and drip trays" },
      { query: "FO purifier bowl", text: "Clean No.2 fuel purifier bowl", status: "Done" },
      { query: "boiler low water", status: "Done" },
    ],
  },
];

export async function seedWorkLists({ clock, services, vessel }) {
  for (const { name, hoursAgo, isLogged, tasks } of WORK_LISTS) {
    clock.setHoursAgo(hoursAgo);
    const { id: listId } = await services.workLists.createWorkList(vessel.id, name);
    await services.tasks.addTasks(listId, tasks.map(buildTaskInput));
    const workList = await services.workLists.getWorkList(listId);
    for (const [index, { status }] of tasks.entries()) {
      if (status) await services.tasks.setTaskStatus(workList.tasks[index].id, status);
    }
    if (isLogged) await services.tasks.logDoneTasks(listId);
  }
}

function buildTaskInput({ query, text }) {
  if (!query) return { text };
  const [job] = searchJobs(query);
  return { libraryJobId: job.id, text: text ?? job.text };
}
