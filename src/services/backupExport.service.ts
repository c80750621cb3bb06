import { MAX_EXPORT_FILE_BYTES } from '../config/limits';
import { serializeExport } from '../domain/backup/serializeExport';
import { splitExport } from '../domain/backup/splitExport';
import { EPOCH_TIMESTAMP } from '../domain/records/timestamps';
import { assessProperty } from '../domain/scores/assessProperty';
import type { ExportContents } from '../types/backup.types';
import type { PhotoFiles, SharedFile } from '../types/device.types';
import type { Photo } from '../types/property.types';
import type { Scores } from '../types/score.types';
import type { Services } from '../types/services.types';
import { runInSlices, type Steps } from '../utils/timeSlices';

interface ExportOptions {
  notices: string[];
  maxFileByteCount?: number;
}

export interface ExportPart {
  file: SharedFile;
  /** Photos that are listed without their image. */
  omittedPhotoCount: number;
}

export interface PreparedExport {
  exportedAt: string;
  /** One builder a file. Each reads its photos when called, so only one file is in memory at a time. */
  partBuilders: (() => Promise<ExportPart>)[];
}

/** Base64 adds a third, so a photo within this share of the file limit fits beside its property. */
const MAX_PHOTO_SHARE_OF_FILE = 0.6;

/** Omits a photo whose file is missing or larger than `maxByteCount`. */
async function measurePhotos(
  photoFiles: PhotoFiles,
  photos: Photo[],
  maxByteCount: number,
): Promise<Map<string, number>> {
  const byteCounts = new Map<string, number>();
  for (const { id, fileName } of photos) {
    const byteCount = await photoFiles.getByteCount(fileName);
    if (byteCount !== null && byteCount <= maxByteCount) byteCounts.set(id, byteCount);
  }
  return byteCounts;
}

async function readPhotos(photoFiles: PhotoFiles, photos: Photo[]): Promise<Map<string, string>> {
  const photoContents = new Map<string, string>();
  for (const { id, fileName } of photos) {
    const base64 = await photoFiles.readBase64(fileName);
    if (base64 !== null) photoContents.set(id, base64);
  }
  return photoContents;
}

function* calculateExportScores(contents: ExportContents, today: Date): Steps<Map<string, Scores>> {
  const publicDataById = new Map(contents.publicData.map((data) => [data.propertyId, data]));
  const scores = new Map<string, Scores>();
  for (const property of contents.properties) {
    const publicData = publicDataById.get(property.id);
    if (!publicData || !contents.settings) continue;
    scores.set(property.id, assessProperty(property, publicData, contents.settings.weights, today).scores);
    yield;
  }
  return scores;
}

export async function prepareExport(
  { photoFiles, clock, buildConfig }: Pick<Services, 'photoFiles' | 'clock' | 'buildConfig'>,
  contents: ExportContents,
  { notices, maxFileByteCount = MAX_EXPORT_FILE_BYTES }: ExportOptions,
): Promise<PreparedExport> {
  const now = clock.getNow();
  const exportedAt = now.toISOString();
  const scores = await runInSlices(calculateExportScores(contents, now));
  const byteCounts = await measurePhotos(
    photoFiles,
    contents.photos,
    maxFileByteCount * MAX_PHOTO_SHARE_OF_FILE,
  );
  // A property that was never fetched has a placeholder in memory, which is not a stored record.
  const publicData = contents.publicData.filter(({ updatedAt }) => updatedAt !== EPOCH_TIMESTAMP);
  const parts = splitExport(
    { ...contents, publicData },
    ({ id }) => byteCounts.get(id) ?? 0,
    maxFileByteCount,
  );

  async function buildPart(part: ExportContents, partNumber: number): Promise<ExportPart> {
    const { appVersion } = buildConfig;
    const header = { appVersion, exportedAt, partNumber, partCount: parts.length, notices };
    const measuredPhotos = part.photos.filter(({ id }) => byteCounts.has(id));
    const photoContents = await readPhotos(photoFiles, measuredPhotos);
    return {
      file: serializeExport(header, part, { photoContents, scores }),
      omittedPhotoCount: part.photos.length - photoContents.size,
    };
  }

  return { exportedAt, partBuilders: parts.map((part, index) => () => buildPart(part, index + 1)) };
}
