import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MAX_RATING } from '../../config/limits';
import { useActions } from '../../hooks/useAppContext';
import { useRunAction } from '../../hooks/useRunAction';
import type { Property } from '../../types/property.types';
import { Icon } from '../ui/Icon';

/** Pressing the current rating again clears it. */
export function RatingInput({ property: { id, rating } }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { updateProperty } = useActions();
  const runAction = useRunAction();
  return (
    <View role="radiogroup" aria-label={t('checklist.rating')} className="flex-row">
      {range(1, MAX_RATING + 1).map((starCount) => {
        const isFilled = starCount <= (rating ?? 0);
        const isCurrent = starCount === rating;
        return (
          <Pressable
            key={starCount}
            role="radio"
            aria-checked={isCurrent}
            aria-label={t('checklist.ratingValue', { rating: starCount })}
            onPress={() => void runAction(() => updateProperty(id, { rating: isCurrent ? null : starCount }))}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={34}
              color={isFilled ? 'panelAccent' : 'onPanelMuted'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
