import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { StorageError } from '../utils/errors';

/** Above the app's largest single write, a 40 MB export file. */
const MIN_FREE_BYTES = 50_000_000;
/** The wording of Android's file system and of SQLite. */
const DISK_FULL_MESSAGE = /ENOSPC|disk is full/;

export async function isDiskFull(): Promise<boolean> {
  const { freeSpace } = await getFSInfo();
  return freeSpace < MIN_FREE_BYTES;
}

/** Converts a failure of `write` to `StorageError`. `target` names the file or keys in its message. */
export async function runNativeWrite(target: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    // On iOS the file system library reports every failed write as ENOENT, so the message is not enough.
    const reason = DISK_FULL_MESSAGE.test(message) || (await isDiskFull()) ? 'diskFull' : 'writeFailed';
    throw new StorageError(reason, `Writing ${target} failed: ${message}`);
  }
}
