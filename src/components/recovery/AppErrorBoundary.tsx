import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useAppContext';
import { ExportButton } from '../backup/ExportButton';
import { Button } from '../ui/Button';
import { RecoveryPage } from './RecoveryPage';

function RenderFailedView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const canExport = useNotebook((state) => state.loadStatus === 'ready');
  return (
    <RecoveryPage
      icon="home-alert-outline"
      title={t('recovery.renderFailed.title')}
      message={t('recovery.renderFailed.message')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={resetErrorBoundary} />
      {canExport && <ExportButton />}
    </RecoveryPage>
  );
}

/** The stores live above this boundary, so the notebook can still be exported after a render error. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderFailedView}>{children}</ErrorBoundary>;
}
