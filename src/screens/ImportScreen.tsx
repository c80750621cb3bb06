import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportDoneStep } from '../components/backup/ImportDoneStep';
import { ImportPreviewStep } from '../components/backup/ImportPreviewStep';
import { ImportRefusedStep } from '../components/backup/ImportRefusedStep';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ProgressBar } from '../components/ui/ProgressBar';
import { StackScreen } from '../components/ui/Screen';
import { useImport, type ImportControls } from '../hooks/useImport';
import { showToast } from '../utils/showToast';

function ImportStep({ state, chooseFiles, confirmImport }: ImportControls): ReactElement {
  const { t } = useTranslation();
  switch (state.step) {
    case 'intro':
      return (
        <EmptyState
          icon="import"
          title={t('backup.import.introTitle')}
          message={t('backup.import.introMessage')}
        >
          <Button icon="folder-open-outline" label={t('backup.import.choose')} onPress={chooseFiles} />
        </EmptyState>
      );
    case 'validating':
    case 'merging': {
      const { step, fileNumber, fileCount } = state;
      return (
        <EmptyState
          icon={step === 'validating' ? 'file-search-outline' : 'import'}
          title={t(`backup.import.${step}`)}
          message={t('backup.import.fileProgress', { fileNumber, fileCount })}
        >
          <ProgressBar percent={(fileNumber / (fileCount + 1)) * 100} />
        </EmptyState>
      );
    }
    case 'refused':
      return <ImportRefusedStep refusedFiles={state.refusedFiles} onChooseFiles={chooseFiles} />;
    case 'preview':
      return <ImportPreviewStep state={state} onChooseFiles={chooseFiles} onConfirm={confirmImport} />;
    case 'done':
      return <ImportDoneStep preview={state.preview} onChooseFiles={chooseFiles} />;
  }
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const controls = useImport();
  // Leaving during the merge would hide its failure.
  usePreventRemove(controls.state.step === 'merging', () => showToast('info', t('backup.import.merging')));
  return (
    <StackScreen title={t('backup.import.title')}>
      <ImportStep {...controls} />
    </StackScreen>
  );
}
