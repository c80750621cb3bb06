import { formatArea } from '../../i18n/formatNumber';
import { CHECKLIST_TOPICS } from '../../types/checklist.types';
import type { Cell, ComparisonContext, RowDefinition } from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';
import { countMarks } from '../checklist/checklist';
import { runChecks } from '../flags/flags';
import { createFactCell, createUnknownCell } from './cells';

function createTenureCell({ property: { landTenure } }: Assessment, { t }: ComparisonContext): Cell {
  if (landTenure === null) return createUnknownCell(t('common.unknown'));
  const text = t(`common.tenure.${landTenure}`);
  return { value: text, text };
}

function createRatingCell({ property: { rating } }: Assessment, { t }: ComparisonContext): Cell {
  if (rating === null) return createUnknownCell(t('compare.values.notRated'));
  return { value: rating, text: t('compare.values.rating', { rating }) };
}

function createConcernsCell({ property: { checklist } }: Assessment, { t }: ComparisonContext): Cell {
  const { concernCount, checkedCount, topicCount } = countMarks(checklist);
  const missingInputs = CHECKLIST_TOPICS.filter((topic) => checklist[topic] === undefined);
  if (checkedCount === 0) return { ...createUnknownCell(t('compare.values.notChecked')), missingInputs };
  return {
    value: concernCount,
    text: String(concernCount),
    detail: t('compare.values.checkedCount', { checkedCount, topicCount }),
    missingInputs,
  };
}

function createFlagsCell({ property, publicData }: Assessment, { t }: ComparisonContext): Cell {
  const { flags, unknownChecks } = runChecks(property, publicData);
  const isProvisional = unknownChecks.length > 0;
  return {
    value: flags.length,
    text: String(flags.length),
    caveats: isProvisional ? [t('compare.caveats.unknownChecks', { checkCount: unknownChecks.length })] : [],
    isProvisional,
  };
}

export const UNIT_ROWS: RowDefinition[] = [
  {
    id: 'floorArea',
    direction: 'higher',
    createCell: ({ property }) => ({ value: property.areaM2, text: formatArea(property.areaM2) }),
  },
  {
    id: 'layout',
    createCell: ({ property }, context) => createFactCell(property.layout, (layout) => layout, context),
  },
  {
    id: 'floor',
    createCell: ({ property }, context) =>
      createFactCell(property.floor, context.formatter.formatFloor, context),
  },
  {
    id: 'age',
    direction: 'lower',
    createCell: ({ ageYears }, { formatter }) => ({ value: ageYears, text: formatter.formatAge(ageYears) }),
  },
  { id: 'tenure', createCell: createTenureCell },
];

export const CHECK_ROWS: RowDefinition[] = [
  { id: 'rating', direction: 'higher', createCell: createRatingCell },
  { id: 'concerns', direction: 'lower', createCell: createConcernsCell },
  { id: 'flags', direction: 'lower', createCell: createFlagsCell },
];
