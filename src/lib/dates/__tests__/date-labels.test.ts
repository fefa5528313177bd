import { afterEach, describe, expect, it, vi } from 'vitest';

import { addCalendarDays, toCalendarDate } from '../calendar-date';
import { formatDaysAgo, formatDueDate, formatListTime } from '../date-labels';

const TODAY = '2027-01-09';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])('in the time zone %s', (timeZone) => {
  it.each([
    ['2027-01-07', '7 Jan'],
    ['2027-01-08', 'Yesterday'],
    ['2027-01-09', 'Today'],
    ['2027-01-10', 'Tomorrow'],
    ['2027-01-15', 'Fri'],
    ['2027-01-16', '16 Jan'],
    ['2028-03-14', '14 Mar 2028'],
  ])('labels the due date %s as %s', (dueDate, expected) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDueDate(dueDate, TODAY)).toBe(expected);
  });

  it.each([
    ['2027-01-09T09:41', /9.41/],
    ['2027-01-08T23:59', /^Yesterday$/],
    ['2027-01-07T00:00', /^Thu$/],
    ['2027-01-02T12:00', /^2 Jan$/],
  ])('labels an edit at the local time %s as %s', (localTime, expected) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatListTime(new Date(localTime).toISOString(), TODAY)).toMatch(expected);
  });
});

it('takes the calendar day from the local time zone', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(toCalendarDate(new Date('2027-01-09T12:00:00Z'))).toBe('2027-01-10');
});

it('adds a day across the end of daylight saving time', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(addCalendarDays('2027-11-07', 1)).toBe('2027-11-08');
});

it.each([
  ['2027-01-09T08:00', 'today'],
  ['2027-01-08T23:00', 'yesterday'],
  ['2027-01-06T08:00', '3 days ago'],
])('describes the age of %s as %s', (localTime, expected) => {
  expect(formatDaysAgo(new Date(localTime).toISOString(), TODAY)).toBe(expected);
});
