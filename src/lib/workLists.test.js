import { expect, it } from "vitest";

import { getWorkListState } from "./workLists";

it.each([
  { taskCount: 0, pendingCount: 0, doneCount: 0, expectedState: "Pending" },
  { taskCount: 2, pendingCount: 2, doneCount: 0, expectedState: "Pending" },
  { taskCount: 2, pendingCount: 1, doneCount: 0, expectedState: "InProgress" },
  { taskCount: 2, pendingCount: 1, doneCount: 1, expectedState: "InProgress" },
  { taskCount: 2, pendingCount: 0, doneCount: 2, expectedState: "Done" },
])(
  "is $expectedState with $pendingCount pending and $doneCount done of $taskCount tasks",
  ({ expectedState, ...counts }) => {
    expect(getWorkListState(counts)).toBe(expectedState);
  },
);
