export const CHECKLIST_TOPICS_BY_GROUP = {
  unit: ['daylight', 'view', 'noise', 'smell', 'damp', 'floors', 'plumbing', 'storage', 'mobileSignal'],
  commonAreas: ['entrance', 'refuseRoom', 'parking', 'exterior', 'security', 'electricalRoom'],
  neighbourhood: ['stationWalk', 'nightStreets', 'amenities', 'adjacentLots', 'evacuationRoute'],
  documents: ['repairPlan', 'reserveBalance', 'buildingRules', 'register'],
  seller: ['reasonForSale', 'knownDefects'],
} as const;

export const CHECKLIST_GROUPS = ['unit', 'commonAreas', 'neighbourhood', 'documents', 'seller'] as const;
export type ChecklistGroup = (typeof CHECKLIST_GROUPS)[number];
export type ChecklistTopic = (typeof CHECKLIST_TOPICS_BY_GROUP)[ChecklistGroup][number];
export const CHECKLIST_TOPICS: ChecklistTopic[] = Object.values(CHECKLIST_TOPICS_BY_GROUP).flat();

export const CHECKLIST_MARKS = ['good', 'concern'] as const;
export type ChecklistMark = (typeof CHECKLIST_MARKS)[number];

/** An absent topic is unchecked. */
export type Checklist = Partial<Record<ChecklistTopic, ChecklistMark>>;
