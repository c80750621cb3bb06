import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listFindings } from '../../domain/list/findings';
import { useCanFetch, useNotebook, useServices } from '../../hooks/useAppContext';
import type { Assessment } from '../../types/score.types';
import { Tag } from '../ui/Tag';

export function FindingTags({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const canFetch = useCanFetch();
  const showsEstimate = useNotebook((state) => state.settings.listSort === 'estimateDifference');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {listFindings(assessment, { now: clock.getNow(), canFetch, showsEstimate }, t).map((finding) => (
        <Tag key={finding.label} {...finding} />
      ))}
    </View>
  );
}
