import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Assessment } from '../../types/score.types';
import { ChecklistCard } from '../checklist/ChecklistCard';
import { MonthlyCostCard } from '../costs/MonthlyCostCard';
import { FlagsCard } from '../flags/FlagsCard';
import { HazardsSection } from '../hazards/HazardsSection';
import { MarketSection } from '../market/MarketSection';
import { NotesSection } from '../notes/NotesSection';
import { PhotosSection } from '../photos/PhotosSection';
import { PriceHistoryCard } from '../priceHistory/PriceHistoryCard';
import { Disclaimer } from '../property/Disclaimer';
import { OfflineBanner } from '../property/OfflineBanner';
import { ScoresSection } from '../scores/ScoresSection';
import { Section } from '../ui/Section';
import { ZoningSection } from '../zoning/ZoningSection';
import { ApiKeyCard } from './ApiKeyCard';
import { SummaryCard } from './SummaryCard';

/** Memoised, so that scrolling and pull to refresh do not render it again. */
export const DetailSections = memo(function DetailSections({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation();
  const propertyId = assessment.property.id;
  return (
    <View className="-mt-6 gap-5 px-5 pb-6">
      <SummaryCard assessment={assessment} />
      <OfflineBanner />
      <ApiKeyCard propertyId={propertyId} />
      <ScoresSection assessment={assessment} />
      <MarketSection assessment={assessment} />
      <ZoningSection assessment={assessment} />
      <HazardsSection assessment={assessment} />
      <Section title={t('detail.beforeYouDecide')}>
        <FlagsCard assessment={assessment} />
        <MonthlyCostCard assessment={assessment} />
        <ChecklistCard property={assessment.property} />
        <PriceHistoryCard assessment={assessment} />
      </Section>
      <NotesSection propertyId={propertyId} />
      <PhotosSection propertyId={propertyId} />
      <Disclaimer />
    </View>
  );
});
