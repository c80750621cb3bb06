import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { buildComparison, keepDifferences } from '../../domain/comparison/comparison';
import { useComparisonContext } from '../../hooks/useComparisonContext';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import type { Assessment } from '../../types/score.types';
import { OfflineBanner } from '../property/OfflineBanner';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { BestMark } from './BestMark';
import { ColumnHeaders } from './ColumnHeaders';
import { CompareFooter } from './CompareFooter';
import { CompareRow, CompareSection } from './CompareSection';
import { getTableLayout, TABLE_MARGIN, TABLE_PADDING } from './tableLayout';

const CARD_STYLE = { marginHorizontal: TABLE_MARGIN, paddingHorizontal: TABLE_PADDING };

/** The column headers are outside the scroll view, so they stay visible. */
export function CompareTable({ assessments }: { assessments: Assessment[] }): ReactElement {
  const { t } = useTranslation();
  const context = useComparisonContext();
  const { width, fontScale } = useWindowDimensions();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);

  const properties = assessments.map(({ property }) => property);
  const layout = getTableLayout(width, Math.min(fontScale, MAX_FONT_SCALE), properties.length);
  const [overallSections, otherSections] = partition(
    buildComparison(assessments, context),
    ({ group }) => group === 'overall',
  );
  const sections = isDifferencesOnly ? keepDifferences(otherSections) : otherSections;

  return (
    <>
      <OfflineBanner className="mx-2.5 mb-2" />
      <View className="rounded-t-card border border-border bg-card" style={CARD_STYLE}>
        <ColumnHeaders properties={properties} layout={layout} />
      </View>
      <ScrollView tabIndex={0}>
        <View className="rounded-b-card border border-t-0 border-border bg-card pb-2" style={CARD_STYLE}>
          {overallSections
            .flatMap(({ rows }) => rows)
            .map((row) => (
              <CompareRow key={row.id} row={row} properties={properties} layout={layout} />
            ))}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-page px-2.5">
            <View aria-hidden className="flex-row items-center gap-1.5">
              <BestMark />
              <Text variant="caption" tone="muted">
                {t('compare.best')}
              </Text>
            </View>
            <SwitchRow
              label={t('compare.differencesOnly')}
              isOn={isDifferencesOnly}
              onChange={setIsDifferencesOnly}
            />
          </View>
          {sections.map((section) => (
            <CompareSection key={section.group} section={section} properties={properties} layout={layout} />
          ))}
          {sections.length === 0 && (
            <Text tone="muted" className="px-2 py-6 text-center">
              {t('compare.noDifferences')}
            </Text>
          )}
        </View>
        <CompareFooter assessments={assessments} />
      </ScrollView>
    </>
  );
}
