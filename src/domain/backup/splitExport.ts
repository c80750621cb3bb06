import { keyBy, sumBy } from 'es-toolkit';
import type { ExportContents } from '../../types/backup.types';
import type { Photo } from '../../types/property.types';

/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Covers a record's separator, a photo's `base64` key and a property's `scores` entry. */
const RECORD_OVERHEAD_BYTES = 200;
/** Covers the header with its notices. */
const HEADER_BYTES = 10_000;

interface ExportItem {
  /** The properties that must be in the same part for that part to be self-contained. */
  propertyIds: string[];
  byteCount: number;
  addTo: (part: ExportContents) => void;
}

function estimateRecordBytes(record: unknown): number {
  return JSON.stringify(record).length * MAX_BYTES_PER_CODE_UNIT + RECORD_OVERHEAD_BYTES;
}

function calculateBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

/** Photos come last, so that part 1 alone restores everything that the user typed. */
function listItems(contents: ExportContents, getPhotoByteCount: (photo: Photo) => number): ExportItem[] {
  const { settings, properties, notes, unreadableRecords, photos } = contents;
  return [
    {
      propertyIds: settings?.compareIds ?? [],
      byteCount: estimateRecordBytes(settings),
      addTo: (part) => (part.settings = settings),
    },
    ...properties.map<ExportItem>(({ id }) => ({ propertyIds: [id], byteCount: 0, addTo: () => {} })),
    ...notes.map<ExportItem>((note) => ({
      propertyIds: [note.propertyId],
      byteCount: estimateRecordBytes(note),
      addTo: (part) => part.notes.push(note),
    })),
    ...unreadableRecords.map<ExportItem>((record) => ({
      propertyIds: [],
      byteCount: estimateRecordBytes(record),
      addTo: (part) => part.unreadableRecords.push(record),
    })),
    ...photos.map<ExportItem>((photo) => ({
      propertyIds: [photo.propertyId],
      byteCount: estimateRecordBytes(photo) + calculateBase64Length(getPhotoByteCount(photo)),
      addTo: (part) => part.photos.push(photo),
    })),
  ];
}

interface ItemGroup {
  items: ExportItem[];
  propertyIds: Set<string>;
  byteCount: number;
}

function createGroup(): ItemGroup {
  return { items: [], propertyIds: new Set(), byteCount: HEADER_BYTES };
}

function groupItems(
  items: ExportItem[],
  getPropertyBytes: (propertyId: string) => number,
  maxByteCount: number,
): ItemGroup[] {
  const calculateAddedBytes = (group: ItemGroup, item: ExportItem): number =>
    item.byteCount + sumBy(item.propertyIds, (id) => (group.propertyIds.has(id) ? 0 : getPropertyBytes(id)));

  let group = createGroup();
  const groups = [group];
  for (const item of items) {
    if (group.items.length > 0 && group.byteCount + calculateAddedBytes(group, item) >= maxByteCount) {
      group = createGroup();
      groups.push(group);
    }
    group.byteCount += calculateAddedBytes(group, item);
    group.items.push(item);
    for (const id of item.propertyIds) group.propertyIds.add(id);
  }
  return groups;
}

function collectPart(contents: ExportContents, { items, propertyIds }: ItemGroup): ExportContents {
  const part: ExportContents = {
    settings: null,
    properties: contents.properties.filter(({ id }) => propertyIds.has(id)),
    publicData: contents.publicData.filter(({ propertyId }) => propertyIds.has(propertyId)),
    notes: [],
    photos: [],
    unreadableRecords: [],
  };
  for (const item of items) item.addTo(part);
  return part;
}

/**
 * Splits `contents` into parts that each serialize to fewer than `maxByteCount` bytes, provided that any
 * one record does. A property is repeated in every part that holds one of its notes or photos.
 */
export function splitExport(
  contents: ExportContents,
  getPhotoByteCount: (photo: Photo) => number,
  maxByteCount: number,
): ExportContents[] {
  const propertiesById = keyBy(contents.properties, ({ id }) => id);
  const publicDataById = keyBy(contents.publicData, ({ propertyId }) => propertyId);
  const getPropertyBytes = (id: string): number =>
    estimateRecordBytes([propertiesById[id], publicDataById[id]]);

  const groups = groupItems(listItems(contents, getPhotoByteCount), getPropertyBytes, maxByteCount);
  return groups.map((group) => collectPart(contents, group));
}
