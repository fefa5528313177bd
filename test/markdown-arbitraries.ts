import * as fc from 'fast-check';

/** A failure prints its seed. Set `TEST_SEED` to replay it, or to explore other inputs. */
export const TEST_SEED = Number(process.env.TEST_SEED ?? 20270109);

const indentation = fc.constantFrom('', '', '', ' ', '  ', '   ', '    ', '\t', '        ', '\u00A0');
const containerMarker = fc.constantFrom(
  '',
  '',
  '- ',
  '- ',
  '* ',
  '+   ',
  '-\t',
  '1. ',
  '12) ',
  '> ',
  '- - ',
  '# ',
);
const actionMarker = fc.constantFrom('', '', '[ ] ', '[x] ', '[X] ', '[] ', 'TODO: ', 'DONE:', 'todo: ');
const content = fc.oneof(
  fc.constantFrom('', 'Log hours', 'a | b', '--- | ---', '```', '````js', '~~~', '---', '===', 'key: value'),
  fc.constantFrom(
    '[label]: /url',
    '[label]:',
    '"title',
    '**bold** $& [ ]',
    'TODO: [x]',
    'due:2027-03-14',
    'a\u2028b',
  ),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
);

const line = fc.oneof(
  fc.tuple(indentation, containerMarker, actionMarker, content).map((parts) => parts.join('')),
  content,
);

/** Notes that are dense in the syntax on which the extractor and a Markdown parser could disagree. */
export const noteBodyArbitrary = fc
  .array(line, { maxLength: 25, size: 'max' })
  .map((lines) => lines.join('\n'));
