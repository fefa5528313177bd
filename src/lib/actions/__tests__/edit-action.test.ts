import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { noteBodyArbitrary, TEST_SEED } from '@test/markdown-arbitraries';

import { setActionDueDateInBody, toggleActionInBody } from '../edit-action';
import { extractActions } from '../extract-actions';

function getListedAction(body: string, lineIndex = 0) {
  return extractActions(body).filter((action) => action.lineIndex === lineIndex)[0];
}

describe('toggleActionInBody', () => {
  it.each([
    ['- [ ] Explain [x] and [ ]', '- [x] Explain [x] and [ ]'],
    ['- [X] Pay rent', '- [ ] Pay rent'],
    ['* [ ] Send **final** [deck](a.pdf) for $$40  ', '* [x] Send **final** [deck](a.pdf) for $$40  '],
    ['  - TODO: Move the TODO: list', '  - DONE: Move the TODO: list'],
    ['DONE: Explain [x]', 'TODO: Explain [x]'],
  ])('rewrites %j as %j', (body, expectedBody) => {
    expect(toggleActionInBody(body, getListedAction(body))?.body).toBe(expectedBody);
  });

  it('toggles the listed one of two identical lines', () => {
    const body = '- [ ] Log hours\n- [ ] Log hours';
    expect(toggleActionInBody(body, getListedAction(body, 1))?.body).toBe('- [ ] Log hours\n- [x] Log hours');
  });

  it('leaves a duplicate alone if the listed line is already in the target state', () => {
    const body = '- [x] Log hours\n- [ ] Log hours';
    expect(toggleActionInBody(body, getListedAction('- [ ] Log hours'))?.body).toBe(body);
  });

  it('follows a line that has moved', () => {
    const action = getListedAction('- [ ] Quote\n- [ ] Room', 1);
    expect(toggleActionInBody('- [ ] NDA\n- [ ] Quote\n- [ ] Room', action)?.body).toBe(
      '- [ ] NDA\n- [ ] Quote\n- [x] Room',
    );
  });

  it('prefers a moved line to its done duplicate', () => {
    const action = getListedAction('- [x] Log hours\n\n- [ ] Log hours', 2);
    expect(toggleActionInBody('# Week\n- [x] Log hours\n\n- [ ] Log hours', action)?.body).toBe(
      '# Week\n- [x] Log hours\n\n- [x] Log hours',
    );
  });

  it.each(['- [ ] Quote\n- [ ] Taxi', '- [ ] Quote\nTODO: Room', '```\n- [ ] Room'])(
    'refuses if the note has become %j',
    (body) => {
      expect(toggleActionInBody(body, getListedAction('- [ ] Quote\n- [ ] Room', 1))).toBeUndefined();
    },
  );

  it('changes only the marker of its own line, in any note', () => {
    const property = fc.property(noteBodyArbitrary, (body) => {
      for (const action of extractActions(body)) {
        const expectedLines = body.split('\n');
        const line = expectedLines[action.lineIndex];
        const markerOffset = line.search(/[[TD]/);
        const [activeMarker, doneMarker] = action.kind === 'checkbox' ? ['[ ]', '[x]'] : ['TODO', 'DONE'];
        const marker = action.done ? activeMarker : doneMarker;
        expectedLines[action.lineIndex] =
          line.slice(0, markerOffset) + marker + line.slice(markerOffset + marker.length);

        expect(toggleActionInBody(body, action)?.body).toBe(expectedLines.join('\n'));
      }
    });
    fc.assert(property, { seed: TEST_SEED, numRuns: 2000 });
  });
});

describe('setActionDueDateInBody', () => {
  it('rewrites only the text of the action', () => {
    const body = '# Plan\n  * [x] x  \nTODO: x';
    expect(setActionDueDateInBody(body, getListedAction(body, 1), '2027-03-14')?.body).toBe(
      '# Plan\n  * [x] x due:2027-03-14  \nTODO: x',
    );
  });

  it('refuses if the line is gone', () => {
    expect(setActionDueDateInBody('- [ ] Taxi', getListedAction('- [ ] Room'), '2027-03-14')).toBeUndefined();
  });
});
