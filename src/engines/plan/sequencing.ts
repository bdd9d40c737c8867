import type { SequenceEntry } from '@/catalog/sequenceEntries';
import { findMaxBy } from '@/utils/findMaxBy';
import { sumBy } from '@/utils/sumBy';

import type { Candidate } from './candidates';
import { isFinalRelaxation } from './repertoire';
import { MAX_WRIST_RUN_SEC, sumLeadingWristSec, sumTrailingWristSec } from './stepRules';

/** Exceeds the spread of candidate scores, so a substitute is always among the least used movements. */
const USE_PENALTY = 100;

/** Returns whether `following` can come straight after `preceding` under the hard constraints. */
function canConcatenate(preceding: readonly SequenceEntry[], following: readonly SequenceEntry[]): boolean {
  const lastMovement = preceding.at(-1)?.movement;
  if (!lastMovement || following.length === 0) return true;
  if (isFinalRelaxation(lastMovement)) return false;
  if (lastMovement === following[0].movement && !lastMovement.unilateral) return false;
  return sumTrailingWristSec(preceding) + sumLeadingWristSec(following) <= MAX_WRIST_RUN_SEC;
}

function findSubstitute(entries: SequenceEntry[], candidates: Candidate[]): Candidate | undefined {
  return findMaxBy(
    candidates.filter((candidate) => canConcatenate(entries, [candidate])),
    ({ movement, score }) => score - entries.filter((entry) => entry.movement === movement).length * USE_PENALTY,
  );
}

interface SequencingInput {
  orderedSelection: Candidate[];
  /** All candidates of the phase, from which substitutes are drawn. */
  candidates: Candidate[];
  preceding?: readonly SequenceEntry[];
  following?: readonly SequenceEntry[];
}

/**
 * Returns `preceding`, the selection and `following` as one sequence with no step twice in a row and no wrist run over
 * the limit. An entry that cannot come next is deferred, and is replaced once no remaining entry can.
 */
export function sequenceEntries(input: SequencingInput): SequenceEntry[] {
  const { orderedSelection, candidates, preceding = [], following = [] } = input;
  const entries = [...preceding];
  const queue = [...orderedSelection];
  let remainingSec = sumBy(queue, (candidate) => candidate.costSec);

  while (remainingSec > 0) {
    const queueIndex = queue.findIndex((candidate) => canConcatenate(entries, [candidate]));
    const nextEntry = queueIndex >= 0 ? queue.splice(queueIndex, 1)[0] : findSubstitute(entries, candidates);
    if (!nextEntry) break;
    entries.push(nextEntry);
    remainingSec -= nextEntry.costSec;
  }

  if (!canConcatenate(entries, following)) {
    // canFillPhases() guarantees that the main pool has such a separator.
    const separators = candidates.filter((candidate) => canConcatenate([...entries, candidate], following));
    const separator = findSubstitute(entries, separators);
    if (separator) entries.push(separator);
  }
  return [...entries, ...following];
}
