/** Converts text to the stored form: LF line endings, no NUL (SQLite bindings cut there), valid UTF-16. */
export function normalizeStoredText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').toWellFormed();
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
