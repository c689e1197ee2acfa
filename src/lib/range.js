/** Carries the parameter and its limits, so that a caller can word the error for the screen. */
export class OutOfRangeError extends RangeError {
  constructor(parameter, value, { min, max }) {
    super(`${parameter} ${value} is outside the range [${min}, ${max}]`);
    Object.assign(this, { parameter, value, min, max });
  }
}

/** Both limits are inclusive. NaN, null and undefined are out of range. */
export function assertInRange(parameter, value, range) {
  if (Number.isFinite(value) && value >= range.min && value <= range.max) return;
  throw new OutOfRangeError(parameter, value, range);
}
