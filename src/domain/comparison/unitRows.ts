import { formatArea } from '../../i18n/formatNumber';
import { CHECKLIST_TOPICS } from '../../types/checklist.types';
import type { RowDefinition } from '../../types/comparison.types';
import { countMarks } from '../checklist/checklist';
import { runChecks } from '../flags/flags';
import { createFactCell, createUnknownCell } from './cells';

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
  {
    id: 'tenure',
    createCell: ({ property: { landTenure } }, { t }) => {
      if (landTenure === null) return createUnknownCell(t('common.unknown'));
      const text = t(`common.tenure.${landTenure}`);
      return { value: text, text };
    },
  },
];

export const CHECK_ROWS: RowDefinition[] = [
  {
    id: 'rating',
    direction: 'higher',
    createCell: ({ property: { rating } }, { t }) => {
      if (rating === null) return createUnknownCell(t('compare.values.notRated'));
      return { value: rating, text: t('compare.values.rating', { rating }) };
    },
  },
  {
    id: 'concerns',
    direction: 'lower',
    createCell: ({ property: { checklist } }, { t }) => {
      const { concernCount, checkedCount, topicCount } = countMarks(checklist);
      const missingInputs = CHECKLIST_TOPICS.filter((topic) => checklist[topic] === undefined);
      if (checkedCount === 0) return { ...createUnknownCell(t('compare.values.notChecked')), missingInputs };
      return {
        value: concernCount,
        text: String(concernCount),
        detail: t('compare.values.checkedCount', { checkedCount, topicCount }),
        missingInputs,
      };
    },
  },
  {
    id: 'flags',
    direction: 'lower',
    createCell: ({ property, publicData }, { t }) => {
      const { flags, unknownChecks } = runChecks(property, publicData);
      const isProvisional = unknownChecks.length > 0;
      return {
        value: flags.length,
        text: String(flags.length),
        caveats: isProvisional
          ? [t('compare.caveats.unknownChecks', { checkCount: unknownChecks.length })]
          : [],
        isProvisional,
      };
    },
  },
];
