export function formatNumber(value: number): string {
  return value < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** `formatCount(1200, 'note')` is "1,200 notes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
