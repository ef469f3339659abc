/** A problem that the operator can mend. Only its message is printed, with no stack. */
export class AdminError extends Error {}
