import { serializeExport } from '../src/domain/backup/serializeExport';
import { buildNote, buildPhoto, buildProperty, buildPublicData, NOW } from './factories';

export function buildExportSettings(overrides = {}) {
  return {
    weights: { value: 2, building: 1, location: 0, disaster: 3 },
    compareIds: [],
    language: null,
    loan: { annualRatePercent: 1.25, termYears: 30, downPaymentPercent: 20 },
    listSort: 'price',
    lastExportedAt: null,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildRecords(overrides = {}) {
  return { properties: [], notes: [], photos: [], publicData: [], settings: null, ...overrides };
}

/** One property with its public data, one note and one photo. */
export function buildExportContents(overrides = {}) {
  return {
    properties: [buildProperty()],
    notes: [buildNote()],
    photos: [buildPhoto()],
    publicData: [buildPublicData()],
    settings: buildExportSettings(),
    unreadableRecords: [],
    ...overrides,
  };
}

/** `overrides` replaces top-level fields of the file. The photo's bytes are `FF D8 FF D9`. */
export function buildExportText(overrides = {}) {
  const header = { appVersion: '1.0.0', exportedAt: NOW, partNumber: 1, partCount: 1, notices: [] };
  const attachments = { photoContents: new Map([[buildPhoto().id, '/9j/2Q==']]), scores: new Map() };
  const { text } = serializeExport(header, buildExportContents(), attachments);
  return JSON.stringify({ ...JSON.parse(text), ...overrides });
}

export function buildDocument(text, overrides = {}) {
  return {
    fileName: 'export.json',
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides,
  };
}

export function buildUuid(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
