/** The only place where a colour is defined. Tailwind's classes are built from these. */
export const COLORS = {
	background: '#1C1C1E',
	card: '#2C2C2E',
	border: '#3A3A3C',
	foreground: '#FFFFFF',
	muted: '#949498',
	primary: '#2D96FF',
	'primary-fill': '#0074E8',
	'primary-soft': '#A9D3FF',
	'primary-wash': '#1B3049',
	destructive: '#FF5C52',
	'destructive-fill': '#ED0D00',
	scrim: '#000000',
};

export const FONTS = {
	normal: 'Inter_400Regular',
	medium: 'Inter_500Medium',
	semibold: 'Inter_600SemiBold',
};

/** Colours for people. None is red, and each carries a dark initial at AA contrast. */
export const PROFILE_COLORS = [
	{ value: '#64B5FF', label: 'Blue' },
	{ value: '#5AD7C8', label: 'Teal' },
	{ value: '#7EDC82', label: 'Green' },
	{ value: '#FFD45E', label: 'Yellow' },
	{ value: '#FFA6D2', label: 'Pink' },
	{ value: '#C4A3FF', label: 'Purple' },
];

/** The widest that content gets on a tablet or a desktop browser. */
export const PAGE_WIDTH = 680;
