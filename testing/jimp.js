// Loaded outside Jest's sandbox, where its loops over pixels run many times faster.
const { createRequire } = process.getBuiltinModule('node:module');

export const Jimp = createRequire(__filename)('jimp-compact');
