/** An instant in the UTC form of `Date.toISOString()`. String order is chronological order. */
export type Timestamp = string;

export function addMilliseconds(timestamp: Timestamp, milliseconds: number): Timestamp {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

/** An edit must be newer than the copy it replaces even if the clock is behind, or Merge would revert it. */
export function getNextUpdatedAt(previousUpdatedAt: Timestamp, now: Timestamp): Timestamp {
  return now > previousUpdatedAt ? now : addMilliseconds(previousUpdatedAt, 1);
}
