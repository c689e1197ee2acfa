const BISECTION_STEP_COUNT = 60;

/** Finds the input in [`min`, `max`] at which the increasing `calculateValue` equals `target`. */
export function solveByBisection(calculateValue, { target, min, max }) {
  let lowerBound = min;
  let upperBound = max;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (calculateValue(midpoint) < target) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return (lowerBound + upperBound) / 2;
}
