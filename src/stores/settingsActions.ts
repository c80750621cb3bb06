import { MAX_COMPARE_COUNT } from '../config/limits';
import { isComparable } from '../domain/records/settings';
import { getNextTimestamp } from '../domain/records/timestamps';
import type { Services } from '../types/services.types';
import type { Settings } from '../types/settings.types';
import type { Notebook, NotebookActions } from '../types/stores.types';

export function createSettingsActions(
  { clock }: Services,
  notebook: Notebook,
): Pick<NotebookActions, 'updateSettings' | 'toggleCompare'> {
  function commitSettings(previous: Settings, changes: Partial<Settings>): Promise<void> {
    const updatedAt = getNextTimestamp(previous.updatedAt, clock.getNow());
    return notebook.commitRecords({ settings: { ...previous, ...changes, updatedAt } });
  }

  return {
    updateSettings: (changes) => notebook.runWrite(({ settings }) => commitSettings(settings, changes)),

    toggleCompare: (propertyId) =>
      notebook.runWrite(async ({ settings, properties }) => {
        const { compareIds } = settings;
        if (compareIds.includes(propertyId)) {
          await commitSettings(settings, { compareIds: compareIds.filter((id) => id !== propertyId) });
          return 'removed';
        }
        if (!isComparable(properties[propertyId])) return 'unavailable';
        if (compareIds.length >= MAX_COMPARE_COUNT) return 'full';
        await commitSettings(settings, { compareIds: [...compareIds, propertyId] });
        return 'added';
      }),
  };
}
