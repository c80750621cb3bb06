import { useShallow } from 'zustand/react/shallow';
import { assessProperty } from '../domain/scores/assessProperty';
import type { Property } from '../types/property.types';
import type { Assessment } from '../types/score.types';
import type { ScoreWeights } from '../types/settings.types';
import type { NotebookState } from '../types/stores.types';
import { useNotebook } from './useAppContext';
import { useToday } from './useToday';

interface CacheEntry {
  assessment: Assessment;
  weights: ScoreWeights;
  todayMs: number;
}

// An assessment keeps its identity while its inputs do, so an edit re-renders only its own card.
const cache = new WeakMap<Property, CacheEntry>();

function selectAssessment(state: NotebookState, propertyId: string, today: Date): Assessment | null {
  const property = state.properties[propertyId];
  const publicData = state.publicData[propertyId];
  if (property === undefined || publicData === undefined) return null;

  const { weights } = state.settings;
  const todayMs = today.getTime();
  const entry = cache.get(property);
  if (entry?.assessment.publicData === publicData && entry.weights === weights && entry.todayMs === todayMs) {
    return entry.assessment;
  }
  const assessment = assessProperty(property, publicData, weights, today);
  cache.set(property, { assessment, weights, todayMs });
  return assessment;
}

/** `null` once the property is deleted. */
export function useAssessment(propertyId: string): Assessment | null {
  const today = useToday();
  return useNotebook((state) => selectAssessment(state, propertyId, today));
}

/** Every property when `propertyIds` is omitted. */
export function useAssessments(propertyIds?: string[]): Assessment[] {
  const today = useToday();
  return useNotebook(
    useShallow((state) =>
      (propertyIds ?? Object.keys(state.properties))
        .map((propertyId) => selectAssessment(state, propertyId, today))
        .filter((assessment) => assessment !== null),
    ),
  );
}
