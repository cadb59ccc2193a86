const addresses = new Set();

/** The address of an archive, which the page holds until it closes. */
export function holdArchive(blob) {
	const address = URL.createObjectURL(blob);
	addresses.add(address);
	return address;
}

/** Lets go of the page's copies. A file that was downloaded is out of the app's reach. */
export async function removeArchives() {
	for (const address of addresses) URL.revokeObjectURL(address);
	addresses.clear();
}
