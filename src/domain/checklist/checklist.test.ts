import { CHECKLIST_TOPICS_BY_GROUP } from '../../types/checklist.types';
import { countMarks, listMarkedTopics } from './checklist';

const CHECKLIST = { repairPlan: 'concern', daylight: 'good', noise: 'concern' };

describe('countMarks', () => {
  it('counts nothing as checked in an empty checklist', () => {
    expect(countMarks({})).toEqual({ goodCount: 0, concernCount: 0, checkedCount: 0, topicCount: 26 });
  });

  it('counts each mark', () => {
    expect(countMarks(CHECKLIST)).toEqual({ goodCount: 1, concernCount: 2, checkedCount: 3, topicCount: 26 });
  });

  it('counts only the given topics', () => {
    expect(countMarks(CHECKLIST, CHECKLIST_TOPICS_BY_GROUP.documents)).toEqual({
      goodCount: 0,
      concernCount: 1,
      checkedCount: 1,
      topicCount: 4,
    });
  });
});

describe('listMarkedTopics', () => {
  it('lists the topics with a mark in checklist order', () => {
    expect(listMarkedTopics(CHECKLIST, 'concern')).toEqual(['noise', 'repairPlan']);
  });
});
