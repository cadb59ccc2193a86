export const TYPE_LABELS = {
	XR: 'Radiography',
	CT: 'CT scan',
	MRI: 'MRI',
	US: 'Ultrasound',
	NM: 'Nuclear medicine',
};

export const ZONE_LABELS = {
	HEAD: 'Head',
	NECK: 'Neck',
	THORAX: 'Thorax',
	ABDOMEN: 'Abdomen',
	UPPER_LIMB: 'Upper limb',
	LOWER_LIMB: 'Lower limb',
};

/** Where everyday body parts are filed. The wrong zone gives a wrong dose. */
export const ZONE_HINTS = {
	HEAD: 'also sinuses, teeth',
	NECK: 'also cervical spine, thyroid',
	THORAX: 'chest, breast, upper or whole spine',
	ABDOMEN: 'also pelvis, hip, lower back',
	UPPER_LIMB: 'arm, elbow, wrist, hand',
	LOWER_LIMB: 'thigh, knee, ankle, foot',
};

export const DOSE_MODE_LABELS = {
	NONE: 'None',
	EFFECTIVE: 'Effective dose known',
	DLP: 'CT dose-length product',
};

export const DOSE_SOURCE_LABELS = {
	CALCULATED: 'calculated',
	ESTIMATED: 'estimated',
	NONE_IONISING: 'non-ionising',
};

export const DOSE_UNITS = { EFFECTIVE: 'mSv', DLP: 'mGy·cm' };

export const PHOTO_KIND_LABELS = { REPORT: 'Report', IMAGE: 'Image', OTHER: 'Other' };

export const EXAM_TYPES = Object.keys(TYPE_LABELS);
export const ZONES = Object.keys(ZONE_LABELS);
export const NON_IONISING_TYPES = ['MRI', 'US'];
