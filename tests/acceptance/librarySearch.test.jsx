import { screen } from "@testing-library/react-native";

import { renderJobLibrary, searchLibrary } from "../support/workListActions";

it("shows only the matching jobs, grouped by system", async () => {
  await renderJobLibrary();

  await searchLibrary("deflections");

  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
  expect(screen.getAllByText(/ · \d+$| deflections/).map((text) => text.props.children)).toEqual([
    "Main engine: cylinders and running gear · 1",
    "Take main engine crankshaft deflections",
    "Diesel generators · 1",
    "Record diesel generator crank web deflections and the engine temperature",
  ]);
});
