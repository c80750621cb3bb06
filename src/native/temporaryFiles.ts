import { readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';

/** Long enough for the app that received a shared file to finish reading it. */
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1_000;

export function getTemporaryPath(fileName: string): string {
  // The directory's path ends with a slash on iOS only.
  return `${TemporaryDirectoryPath.replace(/\/$/, '')}/${fileName}`;
}

/**
 * Deletes exported and imported files, and the full-size copy that the image picker leaves of each photo on Android.
 * Subdirectories belong to the system and to other libraries.
 */
export async function deleteExpiredTemporaryFiles(now: Date): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  const expiredFiles = entries.filter(
    (entry) => entry.isFile() && now.getTime() - (entry.mtime ?? now).getTime() > TEMPORARY_FILE_LIFETIME_MS,
  );
  await Promise.all(expiredFiles.map((file) => unlink(file.path)));
}
