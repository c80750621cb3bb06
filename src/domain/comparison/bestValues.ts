export type Direction = 'lower' | 'higher';

export interface Candidate {
  /** `null` is unknown and never wins. */
  rank: number | null;
  /** Candidates that display the same text are tied, whatever their ranks. */
  text: string;
  /** Inputs that the value was calculated without. */
  missingInputs: string[];
  /** The true value may be worse than `rank`, even if every candidate lacks the same input. */
  isProvisional?: boolean;
}

const MIN_KNOWN_COUNT = 2;

function lacksInputOfAnother(candidate: Candidate, candidates: Candidate[]): boolean {
  return candidate.missingInputs.some((input) =>
    candidates.some((other) => !other.missingInputs.includes(input)),
  );
}

/** The indexes to highlight: empty when no value is fairly better than another. */
export function findBestIndexes(candidates: Candidate[], direction: Direction): number[] {
  const ranks = candidates.flatMap(({ rank }) => rank ?? []);
  if (ranks.length < MIN_KNOWN_COUNT) return [];

  const bestRank = direction === 'lower' ? Math.min(...ranks) : Math.max(...ranks);
  const bestText = candidates.find(({ rank }) => rank === bestRank)?.text;
  const isBest = ({ rank, text }: Candidate): boolean => rank !== null && text === bestText;
  const winners = candidates.filter(isBest);
  if (winners.length === ranks.length) return [];
  if (winners.some((winner) => winner.isProvisional || lacksInputOfAnother(winner, candidates))) return [];

  return candidates.flatMap((candidate, index) => (isBest(candidate) ? [index] : []));
}
