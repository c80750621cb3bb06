import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countMarks } from '../../domain/checklist/checklist';
import type { Checklist } from '../../types/checklist.types';
import { Tag } from '../ui/Tag';

/** The counts of both marks. Their icons are also the legend of the checklist's buttons. */
export function MarkTags({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const { goodCount, concernCount } = countMarks(checklist);
  return (
    <>
      <Tag
        tone={goodCount > 0 ? 'positive' : 'neutral'}
        icon="thumb-up"
        label={t('checklist.goodCount', { goodCount })}
      />
      <Tag
        tone={concernCount > 0 ? 'negative' : 'neutral'}
        icon="alert"
        label={t('checklist.concernCount', { count: concernCount })}
      />
    </>
  );
}
