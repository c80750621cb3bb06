import { CHECKLIST_TOPICS } from '../../types/checklist.types';
import type { Checklist, ChecklistMark, ChecklistTopic } from '../../types/checklist.types';

interface MarkCounts {
  goodCount: number;
  concernCount: number;
  checkedCount: number;
  topicCount: number;
}

/** In the order of `topics`. */
export function listMarkedTopics(
  checklist: Checklist,
  mark: ChecklistMark,
  topics: readonly ChecklistTopic[] = CHECKLIST_TOPICS,
): ChecklistTopic[] {
  return topics.filter((topic) => checklist[topic] === mark);
}

export function countMarks(
  checklist: Checklist,
  topics: readonly ChecklistTopic[] = CHECKLIST_TOPICS,
): MarkCounts {
  const goodCount = listMarkedTopics(checklist, 'good', topics).length;
  const concernCount = listMarkedTopics(checklist, 'concern', topics).length;
  return { goodCount, concernCount, checkedCount: goodCount + concernCount, topicCount: topics.length };
}
