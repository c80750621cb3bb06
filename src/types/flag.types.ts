import type { HazardKind } from './hazard.types';

export type Flag =
  | { kind: 'leasehold' }
  | { kind: 'lowReserve'; yenPerM2: number; guidelineMinYenPerM2: number; guidelineMaxYenPerM2: number }
  | { kind: 'oldSeismicStandard' | 'uncertainSeismicStandard'; builtYear: number }
  | { kind: 'nearTaxArea'; areaM2: number; thresholdM2: number }
  | { kind: 'waterReach'; floor: number; hazards: HazardKind[] };

export const CHECK_TOPICS = ['water', 'seismic', 'tenure', 'reserve', 'taxArea'] as const;
export type CheckTopic = (typeof CHECK_TOPICS)[number];

export type MissingInput =
  'landTenure' | 'repairFundYen' | 'totalFloors' | 'floor' | 'exactPoint' | 'hazardData';

export type CheckOutcome =
  | { status: 'flagged'; flag: Flag }
  | { status: 'notFlagged' }
  | { status: 'unknown'; missingInput: MissingInput };

export interface CheckResults {
  flags: Flag[];
  /** Checks that lack an input. They may hide a flag. */
  unknownChecks: { topic: CheckTopic; missingInput: MissingInput }[];
  notFlaggedTopics: CheckTopic[];
}
