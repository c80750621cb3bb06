import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BreakdownCard } from '../components/costs/BreakdownCard';
import { CashNeededCard } from '../components/costs/CashNeededCard';
import { HigherRateCard } from '../components/costs/HigherRateCard';
import { ResultPanel } from '../components/costs/ResultPanel';
import { useCostText } from '../components/costs/useCostText';
import { Card } from '../components/ui/Card';
import { Footnote } from '../components/ui/Footnote';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { ScrollBody, StackScreen } from '../components/ui/Screen';
import { calculateMonthlyCost } from '../domain/costs/monthlyCost';
import { calculateCashNeeded } from '../domain/costs/purchaseCost';
import { useNotebook } from '../hooks/useAppContext';
import { useFormatter } from '../hooks/useFormatter';
import { useLoan } from '../hooks/useLoan';
import type { ScreenProps } from '../types/navigation.types';

export function MonthlyCostScreen({ navigation, route }: ScreenProps<'MonthlyCost'>): ReactElement | null {
  const { propertyId } = route.params;
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { formatTotal, formatEstimate, formatMissingFees } = useCostText();
  const { loan, isExample, summary } = useLoan();
  const property = useNotebook((state) => state.properties[propertyId]);
  if (property === undefined) return null;

  const cost = calculateMonthlyCost(property, loan);
  const cash = calculateCashNeeded(property, loan);
  const isIncomplete = cost.totalYen === null;
  return (
    <StackScreen title={t('costs.title')}>
      <ScrollBody>
        <ResultPanel
          title={property.name}
          amount={formatTotal(cost)}
          badge={isIncomplete ? t('costs.incomplete') : undefined}
          figures={[
            { label: t('costs.askingPrice'), value: formatPrice(property.askingPriceYen) },
            { label: t('costs.cashNeeded'), value: formatEstimate(cash.total.typicalYen) },
          ]}
        />
        {isIncomplete && (
          <Notice
            tone="accent"
            message={formatMissingFees(cost.missingFields)}
            detail={t('costs.missingDetail')}
            action={{
              label: t('costs.addFees'),
              onPress: () =>
                navigation.navigate('Edit', { mode: 'existing', propertyId, initialSection: 'fees' }),
            }}
          />
        )}
        <Card padding="rows">
          <ListRow
            icon="bank-outline"
            tone={isExample ? 'accent' : 'neutral'}
            title={t(isExample ? 'costs.setLoan' : 'costs.changeLoan')}
            subtitle={summary}
            onPress={() => navigation.navigate('Loan', { propertyId })}
          />
        </Card>
        <BreakdownCard cost={cost} />
        {cost.principalYen > 0 && <HigherRateCard cost={cost} />}
        <CashNeededCard cash={cash} />
        {property.landTenure === null && property.groundRentYen === null && (
          <Footnote icon="alert-outline" text={t('costs.unknownTenure')} />
        )}
        <Footnote icon="information-outline" text={t('costs.exclusions')} />
      </ScrollBody>
    </StackScreen>
  );
}
