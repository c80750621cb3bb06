import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { MonthlyCost } from '../../types/cost.types';
import { Card } from '../ui/Card';
import { AmountRow } from './AmountRow';
import { CostBar } from './CostBar';
import { COST_COLOR_CLASSES, listCostItems, MISSING_COST_CLASS } from './costItems';

export function BreakdownCard({ cost }: { cost: MonthlyCost }): ReactElement {
  const { t } = useTranslation();
  const { formatYen } = useFormatter();
  const items = listCostItems(cost, cost.fees);
  return (
    <Card title={t('costs.breakdownTitle')} className="gap-3">
      <CostBar items={items} />
      {items.map(({ field, amountYen }) => (
        <AmountRow
          key={field}
          label={t(`costs.items.${field}`)}
          amount={amountYen === null ? t('costs.notEntered') : formatYen(amountYen)}
          swatchClass={amountYen === null ? MISSING_COST_CLASS : COST_COLOR_CLASSES[field]}
          isMissing={amountYen === null}
        />
      ))}
    </Card>
  );
}
