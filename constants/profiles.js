export const SEX_LABELS = { F: 'Female', M: 'Male' };

export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const ADULT_AGE = 18;
