/** Options for react-hook-form's setValue that make it count as the user's own edit. */
export const EDIT = { shouldDirty: true, shouldValidate: true };
