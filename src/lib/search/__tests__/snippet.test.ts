import { describe, expect, it } from 'vitest';

import { parseSearchTerms } from '../search-query';
import { createSnippet, type TextSegment } from '../snippet';

function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join('');
}

describe('createSnippet', () => {
  it.each([
    ['- [ ] Buy the **physics** book', 'phys', 'Buy the <phys>ics book'],
    ['Straße zum Café', 'cafe', 'Straße zum <Café>'],
    ['Cafe\u0301 bill', 'café', '<Cafe\u0301> bill'],
    ['明天提交物理作业', '物理', '明天提交<物理>作业'],
    ['내일 물리학 시험', '물리', '내일 <물리>학 시험'],
    ['Graduation🎓day', '🎓', 'Graduation<🎓>day'],
    ['Pay INV-204, not INV-9', 'inv-20', 'Pay <INV-20>4, not INV-9'],
    ['Exam in physics', 'phys ex', '<Ex>am in <phys>ics'],
    ['Metaphysics, physics', 'phys', 'Metaphysics, <phys>ics'],
    ['[a](https://example.com)', 'example', '[a](https://<example>.com)'],
    ['From the third week, the labs for Physics run', 'phys', '…week, the labs for <Phys>ics run'],
    ['我们今天在会议上讨论了很多关于下学期的物理', '物理', '…上讨论了很多关于下学期的<物理>'],
  ])('shows %j for the query %j as %j', (line, query, expected) => {
    const snippet = createSnippet(`# Title\nIntroduction\n${line}`, parseSearchTerms(query));
    expect(formatSegments(snippet.passageSegments)).toBe(expected);
  });

  it('chooses the line that matches the most terms', () => {
    expect(createSnippet('Title\nExam\nPhysics\nPhysics exam', parseSearchTerms('phys ex')).lineIndex).toBe(
      3,
    );
  });

  it('highlights a match in the title', () => {
    expect(formatSegments(createSnippet('# Physics', parseSearchTerms('phys')).titleSegments)).toBe(
      '<Phys>ics',
    );
  });

  it('shows the excerpt if only the title matches', () => {
    expect(
      formatSegments(createSnippet('# Physics\nMomentum', parseSearchTerms('phys')).passageSegments),
    ).toBe('Momentum');
  });

  it('takes the passage from a first line that is too long to show its match', () => {
    expect(createSnippet(`${'word '.repeat(50)}physics`, parseSearchTerms('phys')).lineIndex).toBe(0);
  });
});
