import { UserFacingError } from "@/src/lib/errors";

/** `fieldErrors` holds messages by form path. */
export class InvalidEntryError extends UserFacingError {
  constructor(fieldErrors) {
    const [[path, userMessage]] = Object.entries(fieldErrors);
    super(`Invalid ${path}: ${userMessage}`, { code: "invalidInput", userMessage });
    this.fieldErrors = fieldErrors;
  }
}

export class UnconfirmedWarningsError extends UserFacingError {
  constructor(warnings) {
    const checkIds = warnings.map((warning) => warning.checkId);
    super(`Warnings ${checkIds.join(", ")} require isConfirmed`, {
      code: "confirmationRequired",
      userMessage: `${warnings[0].title} ${warnings[0].message}`,
    });
    this.warnings = warnings;
  }
}
