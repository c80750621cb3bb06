import { z } from 'zod';
import { MAX_RECORD_TEXT_LENGTH } from '../../config/limits';

/** Lower case only, because an id is part of a storage key and of a file name. */
export const idSchema = z.uuid().lowercase();

/** Never compared with the current time: a changed clock must not invalidate a record. */
export const timestampSchema = z.iso.datetime();

export const textSchema = z.string().max(MAX_RECORD_TEXT_LENGTH);
