// Plain JavaScript that Node runs as it is.

/** Stands in the EXIF block's location, where a test can look for it. */
export const LOCATION = 'Hospital car park';

const SHORT = 3;
const LONG = 4;
const ASCII = 2;

/** A big-endian TIFF directory of `[tag, type, count, value]` entries. */
function directory(entries) {
	const bytes = Buffer.alloc(2 + 12 * entries.length + 4);
	bytes.writeUInt16BE(entries.length);
	entries.forEach(([tag, type, count, value], index) => {
		const at = 2 + 12 * index;
		bytes.writeUInt16BE(tag, at);
		bytes.writeUInt16BE(type, at + 2);
		bytes.writeUInt32BE(count, at + 4);
		bytes.writeUInt32BE(type === SHORT ? value << 16 : value, at + 8);
	});
	return bytes;
}

/** The JPEG as a camera would write it: with an orientation and a GPS block. */
export function withExif(jpeg, { orientation }) {
	const [gpsOffset, textOffset] = [38, 56];
	const block = Buffer.concat([
		Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
		directory([
			[0x0112, SHORT, 1, orientation],
			[0x8825, LONG, 1, gpsOffset],
		]),
		directory([[0x001c, ASCII, LOCATION.length + 1, textOffset]]),
		Buffer.from(`${LOCATION}\0`),
	]);
	const marker = Buffer.from([0xff, 0xe1, 0, block.length + 2]);
	return Buffer.concat([jpeg.subarray(0, 2), marker, block, jpeg.subarray(2)]);
}
