/** A problem of the developer's machine. Its one-line message names the remedy. */
export class SetupError extends Error {}
