import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { formatSign } from '../../i18n/formatNumber';
import { Tag } from '../ui/Tag';

export function PriceChangeTag({ differenceYen }: { differenceYen: number }): ReactElement {
  const { formatCompactPrice } = useFormatter();
  const isCut = differenceYen < 0;
  return (
    <Tag
      tone={isCut ? 'positive' : 'accent'}
      icon={isCut ? 'arrow-down' : 'arrow-up'}
      label={`${formatSign(differenceYen)}${formatCompactPrice(Math.abs(differenceYen))}`}
    />
  );
}
