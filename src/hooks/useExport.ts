import { sum } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINISTRY_API_NOTICE, MINISTRY_PROCESSING_NOTICE, MINISTRY_SOURCE } from '../i18n/credits';
import { prepareExport, type PreparedExport } from '../services/backupExport.service';
import { selectRecords } from '../stores/selectRecords';
import { showToast } from '../utils/showToast';
import { useAppContext } from './useAppContext';
import { useRunAction } from './useRunAction';

interface ExportSession extends PreparedExport {
  /** Has an entry, by part index, for each part that was shared. */
  omittedPhotoCounts: Map<number, number>;
}

export interface ExportProgress {
  /** By part index. */
  isPartShared: boolean[];
  omittedPhotoCount: number;
}

export interface ExportControls {
  isBusy: boolean;
  /** Non-null while the user has parts to share or omitted photos to read about. */
  progress: ExportProgress | null;
  /** Shares a one-file export at once. The user shares the parts of a larger one with `sharePart`. */
  startExport: () => void;
  sharePart: (partIndex: number) => void;
  closeExport: () => void;
}

function getProgress({ partBuilders, omittedPhotoCounts }: ExportSession): ExportProgress {
  return {
    isPartShared: partBuilders.map((_, index) => omittedPhotoCounts.has(index)),
    omittedPhotoCount: sum([...omittedPhotoCounts.values()]),
  };
}

/** Needs no navigator. Render an `ExportDialog` with the result. */
export function useExport(): ExportControls {
  const { t } = useTranslation();
  const { services, stores } = useAppContext();
  const runAction = useRunAction();
  const [session, setSession] = useState<ExportSession | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function runExclusively(action: () => Promise<void>): void {
    if (isBusy) return;
    setIsBusy(true);
    void runAction(action).then(() => setIsBusy(false));
  }

  async function sharePart(current: ExportSession, partIndex: number): Promise<void> {
    const part = await current.partBuilders[partIndex]?.();
    if (!part || (await services.sharing.shareFile(part.file)) === 'cancelled') return;

    const omittedPhotoCounts = new Map(current.omittedPhotoCounts).set(partIndex, part.omittedPhotoCount);
    const needsDialog = current.partBuilders.length > 1 || part.omittedPhotoCount > 0;
    if (needsDialog) setSession({ ...current, omittedPhotoCounts });
    if (omittedPhotoCounts.size < current.partBuilders.length) return;

    await stores.actions.updateSettings({ lastExportedAt: current.exportedAt });
    if (!needsDialog) showToast('success', t('backup.export.done'));
  }

  async function startExport(): Promise<void> {
    const state = stores.notebook.getState();
    if (state.loadStatus !== 'ready')
      throw new Error(`Cannot export while loadStatus is ${state.loadStatus}.`);

    const contents = { ...selectRecords(state), unreadableRecords: state.unreadableRecords };
    const notices = [
      t('common.disclaimer'),
      MINISTRY_API_NOTICE,
      MINISTRY_SOURCE,
      MINISTRY_PROCESSING_NOTICE,
    ];
    const prepared = await prepareExport(services, contents, { notices });
    const newSession: ExportSession = { ...prepared, omittedPhotoCounts: new Map() };
    if (prepared.partBuilders.length > 1) setSession(newSession);
    else await sharePart(newSession, 0);
  }

  return {
    isBusy,
    progress: session && getProgress(session),
    startExport: () => runExclusively(startExport),
    sharePart: (partIndex) => session && runExclusively(() => sharePart(session, partIndex)),
    closeExport: () => setSession(null),
  };
}
