import { difference, groupBy, range, sumBy, uniqBy } from 'es-toolkit';
import type { ChangeCounts, ExportCoverage, ImportPreview, ValidatedFile } from '../../types/backup.types';
import type { NotebookRecords } from '../../types/notebook.types';
import { selectNewerRecords } from '../records/mergeRecords';

type CountedSection = 'properties' | 'notes' | 'photos';

function collectIds(recordSets: NotebookRecords[], section: CountedSection): Set<string> {
  return new Set(recordSets.flatMap((records) => records[section].map(({ id }) => id)));
}

function getExportKey({ exportedAt, partCount }: ValidatedFile): string {
  return `${exportedAt}/${partCount}`;
}

function listCoverage(files: ValidatedFile[]): ExportCoverage[] {
  const filesByExport = groupBy(files, getExportKey);
  return uniqBy(files, getExportKey).map((file) => {
    const partNumbers = (filesByExport[getExportKey(file)] ?? []).map(({ partNumber }) => partNumber);
    const missingPartNumbers = difference(range(1, file.partCount + 1), partNumbers);
    return { exportedAt: file.exportedAt, partCount: file.partCount, missingPartNumbers };
  });
}

/** Describes what merging `files` into `existing` would change. A record in several files counts once. */
export function previewImport(existing: NotebookRecords, files: ValidatedFile[]): ImportPreview {
  const incoming = files.map(({ records }) => records);
  const newer = incoming.map((records) => selectNewerRecords(existing, records));

  function countChanges(section: CountedSection): ChangeCounts {
    const existingIds = collectIds([existing], section);
    const newerIds = collectIds(newer, section);
    const updatedCount = [...newerIds].filter((id) => existingIds.has(id)).length;
    return {
      addedCount: newerIds.size - updatedCount,
      updatedCount,
      keptCount: collectIds(incoming, section).size - newerIds.size,
    };
  }

  const distinctFiles = uniqBy(files, (file) => `${getExportKey(file)}/${file.partNumber}`);
  return {
    exports: listCoverage(files),
    properties: countChanges('properties'),
    notes: countChanges('notes'),
    photos: countChanges('photos'),
    replacesSettings: newer.some(({ settings }) => settings !== null),
    omittedPhotoCount: sumBy(distinctFiles, (file) => file.omittedPhotoCount),
    unreadableRecordCount: sumBy(distinctFiles, (file) => file.unreadableRecordCount),
  };
}
