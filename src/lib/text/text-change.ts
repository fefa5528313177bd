export interface TextRange {
  start: number;
  end: number;
}

/** Replaces the range of the previous text with `text`. */
export interface TextChange extends TextRange {
  text: string;
}

// Comparing slices runs in native code. A per-character loop over a long note is slow without a JIT.
const COMPARISON_STEPS = [4096, 64, 1];

function countMatchingLength(maxLength: number, isRangeEqual: (from: number, to: number) => boolean): number {
  let length = 0;
  for (const step of COMPARISON_STEPS) {
    while (length + step <= maxLength && isRangeEqual(length, length + step)) length += step;
  }
  return length;
}

/** Returns the smallest single change between two texts, at its earliest possible offset. */
export function findTextChange(previous: string, next: string): TextChange {
  const shorterLength = Math.min(previous.length, next.length);
  const suffixLength = countMatchingLength(
    shorterLength,
    (from, to) => previous.slice(-to, previous.length - from) === next.slice(-to, next.length - from),
  );
  const start = countMatchingLength(
    shorterLength - suffixLength,
    (from, to) => previous.slice(from, to) === next.slice(from, to),
  );
  return { start, end: previous.length - suffixLength, text: next.slice(start, next.length - suffixLength) };
}

export function applyTextChange(text: string, change: TextChange): string {
  return text.slice(0, change.start) + change.text + text.slice(change.end);
}
