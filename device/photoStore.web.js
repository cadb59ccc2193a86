import { exclusively, FOLDER, pathFor } from './photoFolder';

const folder = async () =>
	(await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });

const nameOf = (path) => path.slice(FOLDER.length + 1);

async function unlessMissing(attempt) {
	try {
		return await attempt;
	} catch (error) {
		if (error.name !== 'NotFoundError') throw error;
	}
}

const fileAt = async (path) => (await (await folder()).getFileHandle(nameOf(path))).getFile();

// A browser makes the file empty and fills it in one step on close(), so empty means unfinished.
const has = async (path) => (await unlessMissing(fileAt(path)))?.size > 0;

async function remove(paths) {
	const photos = await folder();
	for (const path of paths) await unlessMissing(photos.removeEntry(nameOf(path)));
}

async function list() {
	const paths = [];
	for await (const name of (await folder()).keys()) paths.push(`${FOLDER}/${name}`);
	return paths;
}

/** The photos' JPEG files, in the browser's private file system. */
export const photoStore = {
	pathFor,
	exclusively,
	has,
	remove,
	list,

	/** In a browser, a picked photo is only ever in memory. */
	async removeCachedCopies() {},

	readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),

	async writeBytes(path, bytes) {
		const handle = await (await folder()).getFileHandle(nameOf(path), { create: true });
		try {
			await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
		} catch (error) {
			if (!(await has(path))) await remove([path]);
			throw error;
		}
	},

	removeAll: async () => remove(await list()),
};
