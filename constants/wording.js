export const APP_NAME = 'Radiology Log';

export const BENEFIT_NOTE = 'A medically justified exam brings more benefit than risk.';

export const ADULT_FACTORS_NOTE =
	'Adult factors are used. The real dose to a child can be higher or lower.';
