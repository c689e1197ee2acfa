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
    machineName: "No.3 Generator",
    hoursAgo: 48,
    isLogged: true,
    tasks: [
      { query: "DG centrifugal filter", status: "Done" },
      { query: "DG tappet clearances", status: "Done" },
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
      { query: "bow thruster", text: "Test run bow thruster", status: "Done" },
      { query: "boiler low water", status: "Done" },
    ],
  },
];

export async function seedWorkLists({ clock, services, vessel }) {
  const machines = await services.machinery.listMachines(vessel.id);
  for (const { name, machineName, hoursAgo, isLogged, tasks } of WORK_LISTS) {
    clock.setHoursAgo(hoursAgo);
    const { id: listId } = await services.workLists.createWorkList(vessel.id, name);
    await services.tasks.addTasks(listId, tasks.map(buildTaskInput));
    const workList = await services.workLists.getWorkList(listId);
    const machine = machines.find((candidate) => candidate.name === machineName);
    for (const [index, { status }] of tasks.entries()) {
      const taskId = workList.tasks[index].id;
      if (machine) await services.tasks.setTaskMachine(taskId, machine.id);
      if (status) await services.tasks.setTaskStatus(taskId, status);
    }
    if (isLogged) await services.tasks.logDoneTasks(listId);
  }
}

function buildTaskInput({ query, text }) {
  if (!query) return { text };
  const [job] = searchJobs(query);
  return { libraryJobId: job.id, text: text ?? job.text };
}
