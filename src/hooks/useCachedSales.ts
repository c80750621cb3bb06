import { useEffect, useState } from 'react';
import type { SalesData } from '../types/market.types';
import type { MarketSnapshot } from '../types/publicData.types';
import { useActions } from './useAppContext';

/** `missing` follows an import, a cleared cache or a failed read; a refresh resolves each. */
type CachedSales = { kind: 'loading' } | { kind: 'missing' } | { kind: 'loaded'; salesData: SalesData };

/** The cached sales behind `market`, read again whenever that snapshot changes. */
export function useCachedSales(propertyId: string, market: MarketSnapshot): CachedSales {
  const { readSales } = useActions();
  const [cachedSales, setCachedSales] = useState<CachedSales>({ kind: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    void readSales(propertyId)
      .catch(() => null)
      .then((salesData) => {
        if (isCurrent) setCachedSales(salesData ? { kind: 'loaded', salesData } : { kind: 'missing' });
      });
    return () => {
      isCurrent = false;
    };
  }, [readSales, propertyId, market]);

  return cachedSales;
}
