import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findCoordinatesIssue, type LocationFormValues } from '../../../domain/address/locationForm';
import { useServices } from '../../../hooks/useAppContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatNumber } from '../../../i18n/formatNumber';
import type { CoordinatesIssue } from '../../../types/location.types';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

const METRES_PER_KILOMETRE = 1_000;

function describeIssue(issue: CoordinatesIssue, t: TFunction): string {
  if (issue.reason !== 'tooFar') return t(`location.coordinates.issues.${issue.reason}`);
  const distanceKm = formatNumber(issue.distanceM / METRES_PER_KILOMETRE);
  return t('location.coordinates.issues.tooFar', { areaName: issue.areaName, distanceKm });
}

export function CoordinatesField({ values }: { values: LocationFormValues }): ReactElement {
  const { t } = useTranslation();
  const { geocoder, clipboard } = useServices();
  const runAction = useRunAction();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<LocationFormValues, 'coordinatesText'>({ name: 'coordinatesText' });
  const issue = useMemo(() => findCoordinatesIssue(geocoder, values), [geocoder, values]);
  // Half-typed coordinates are unreadable, so that reason waits until the form validates the field.
  const isIssueVisible = issue !== null && (issue.reason !== 'unreadable' || fieldState.invalid);

  async function pasteCoordinates(): Promise<void> {
    onChange((await clipboard.readText()).trim());
    onBlur();
  }

  const button =
    value === ''
      ? ({
          icon: 'content-paste',
          label: t('location.coordinates.paste'),
          onPress: () => void runAction(pasteCoordinates),
        } as const)
      : ({
          icon: 'close-circle',
          label: t('location.coordinates.clear'),
          onPress: () => onChange(''),
        } as const);

  return (
    <TextField
      ref={ref}
      label={t('location.coordinates.label')}
      hint={t(value === '' ? 'location.coordinates.hint' : 'location.coordinates.hintWhenFilled')}
      error={isIssueVisible ? describeIssue(issue, t) : undefined}
      value={value}
      placeholder={t('location.coordinates.placeholder')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      trailing={<IconButton variant="plain" {...button} />}
      onBlur={onBlur}
      onChangeText={onChange}
    />
  );
}
