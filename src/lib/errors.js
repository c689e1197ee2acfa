const DISK_FULL_PATTERN = /disk is full|no space left|enough space/i;

/** An expected failure. `message` is for programmers and `userMessage` is for the screen. */
export class UserFacingError extends Error {
  constructor(message, { code, userMessage, cause }) {
    super(message, { cause });
    this.name = "UserFacingError";
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error) {
  if (error instanceof UserFacingError) return error.userMessage;
  if (DISK_FULL_PATTERN.test(error?.message)) {
    return "The phone's storage is full. Free some space and try again.";
  }
  return "That did not work. Try again, and restart Bedplate if it keeps happening.";
}

/** Returns `record`, or throws when the query for `id` in `tableName` found no row. */
export function requireRecord(record, tableName, id) {
  if (record) return record;
  throw new UserFacingError(`${tableName} has no row with id ${id}`, {
    code: "recordNotFound",
    userMessage: "This record no longer exists.",
  });
}
