/** A phone app has no tab to close. */
export function guardUnload() {}
