import { describe, expect, it } from 'vitest';

import { parseDueDate, setDueDate } from '../due-date';

describe('parseDueDate', () => {
  it.each([
    'Pay due:2027-03-14',
    'due:2027-03-14 Pay',
    'Pay (due:2027-03-14).',
    'Pay 📅 2027-03-14',
    'Pay📅2027-03-14',
    'due:2027-02-30 due:2027-03-14',
  ])('reads the date in %j', (text) => {
    expect(parseDueDate(text)).toBe('2027-03-14');
  });

  it.each([
    'Pay',
    'due:2027-02-29',
    'due:2027-13-01',
    'due:2027-3-14',
    'due:2027-03-145',
    'overdue:2027-03-14',
    '`due:2027-03-14`',
  ])('treats %j as ordinary text', (text) => {
    expect(parseDueDate(text)).toBeNull();
  });
});

describe('setDueDate', () => {
  it.each([
    ['Pay', 'Pay due:2027-04-01'],
    ['Pay due:2027-03-14 in full', 'Pay due:2027-04-01 in full'],
    ['Pay 📅 2027-03-14', 'Pay 📅 2027-04-01'],
    ['Pay due:2027-02-30', 'Pay due:2027-02-30 due:2027-04-01'],
  ])('sets the date of %j', (text, expected) => {
    expect(setDueDate(text, '2027-04-01')).toBe(expected);
  });

  it.each([
    ['Pay due:2027-03-14 in full', 'Pay in full'],
    ['📅 2027-03-14 Pay', 'Pay'],
    ['Pay (due:2027-03-14)', 'Pay'],
    ['Pay (card, due:2027-03-14)', 'Pay (card,)'],
    ['Pay due:2027-02-30', 'Pay due:2027-02-30'],
  ])('removes any valid date from %j', (text, expected) => {
    expect(setDueDate(text, null)).toBe(expected);
  });

  it('never empties the text', () => {
    expect(setDueDate('due:2027-03-14', null)).toBe('due:2027-03-14');
  });
});
