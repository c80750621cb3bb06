import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportCoverage } from '../../types/backup.types';
import { Notice } from '../ui/Notice';

export function MissingPartsNotices({ exports }: { exports: ExportCoverage[] }): ReactElement {
  const { t } = useTranslation();
  const incompleteExports = exports.filter(({ missingPartNumbers }) => missingPartNumbers.length > 0);
  return (
    <>
      {incompleteExports.map(({ exportedAt, partCount, missingPartNumbers }) => (
        <Notice
          key={`${exportedAt}/${partCount}`}
          tone="accent"
          message={t('backup.import.missingParts', {
            count: missingPartNumbers.length,
            partNumbers: missingPartNumbers.join(t('backup.import.listSeparator')),
            partCount,
          })}
          detail={t('backup.import.missingPartsDetail')}
        />
      ))}
    </>
  );
}
