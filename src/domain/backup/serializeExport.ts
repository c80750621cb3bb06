import dayjs from 'dayjs';
import type { ExportContents, ExportHeader } from '../../types/backup.types';
import type { SharedFile } from '../../types/device.types';
import type { Scores } from '../../types/score.types';
import { FORMAT_VERSION } from '../records/recordSchemas';
import { APP_NAME, FORMAT_NAME } from './exportFormat';

interface ExportAttachments {
  /** Base64 by photo id. */
  photoContents: Map<string, string>;
  /** By property id. */
  scores: Map<string, Scores>;
}

function getFileName({ exportedAt, partNumber, partCount }: ExportHeader): string {
  const partSuffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : '';
  return `sumikurabe-${dayjs(exportedAt).format('YYYY-MM-DD-HHmm')}${partSuffix}.json`;
}

export function serializeExport(
  header: ExportHeader,
  contents: ExportContents,
  { photoContents, scores }: ExportAttachments,
): SharedFile {
  const text = JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    appName: APP_NAME,
    ...header,
    settings: contents.settings,
    properties: contents.properties,
    notes: contents.notes,
    publicData: contents.publicData,
    scores: contents.properties.map(({ id }) => ({ propertyId: id, ...scores.get(id) })),
    unreadableRecords: contents.unreadableRecords,
    photos: contents.photos.map((photo) => ({ ...photo, base64: photoContents.get(photo.id) ?? null })),
  });
  return { fileName: getFileName(header), mimeType: 'application/json', text };
}
