import { expect, it } from 'vitest';

import { isRightToLeft } from '../text-direction';

it.each([
  ['**1.** إرسال PDF', true],
  ['לקבוע פגישה', true],
  ['Translate إرسال', false],
  ['123', false],
])('takes the direction of %j from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
