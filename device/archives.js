import { Directory, Paths } from 'expo-file-system';

export const archivesFolder = () => new Directory(Paths.cache, 'archives');

/** Not to be called just after sharing, when the receiving app may still be reading the file. */
export async function removeArchives() {
	const folder = archivesFolder();
	if (folder.exists) folder.delete();
}
