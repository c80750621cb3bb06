import { resolve } from 'node:path';

export const DATA_DIRECTORY = resolve(process.env.EVALUATION_DATA_DIR || '../shared/data');
