import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { formatArea } from '../../i18n/formatNumber';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { Assessment } from '../../types/score.types';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface FactProps {
  icon: IconName;
  label: string;
  value: string | null;
}

function Fact({ icon, label, value }: FactProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View accessible className="w-1/2 flex-row items-center gap-2 pr-1">
      {!isNarrow && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {label}
        </Text>
        <Text isBold={value !== null} tone={value === null ? 'muted' : 'heading'}>
          {value ?? t('common.unknown')}
        </Text>
      </View>
    </View>
  );
}

export function KeyFacts({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatFloor } = useFormatter();
  const { areaM2, layout, builtYear, floor, totalFloors, structure, station, walkMinutes } =
    assessment.property;

  const structureName = structure && t(`common.structure.${structure}`);
  const floorsText = totalFloors === null ? null : t('detail.facts.totalFloors', { totalFloors });
  return (
    <View className="mt-4 flex-row flex-wrap gap-y-3.5">
      <Fact icon="ruler-square" label={layout ?? t('detail.facts.area')} value={formatArea(areaM2)} />
      <Fact
        icon="history"
        label={t('detail.facts.built', { builtYear })}
        value={formatAge(assessment.ageYears)}
      />
      <Fact
        icon="stairs"
        label={compact([structureName, floorsText]).join(' · ') || t('detail.facts.floor')}
        value={floor === null ? null : formatFloor(floor)}
      />
      <Fact
        icon="walk"
        label={station ?? t('detail.facts.station')}
        value={walkMinutes === null ? null : t('detail.facts.walk', { walkMinutes })}
      />
    </View>
  );
}
