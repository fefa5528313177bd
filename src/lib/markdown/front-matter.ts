const OPENING_DELIMITER_PATTERN = /^---\s*$/;
const CLOSING_DELIMITER_PATTERN = /^(?:---|\.\.\.)\s*$/;
const BLANK_OR_COMMENT_PATTERN = /^\s*(?:#|$)/;
const YAML_KEY_PATTERN = /^[^\s:*-][^:]*:(?:\s|$)/;

/** Counts the lines of leading YAML front matter, delimiters included. Returns 0 if there is none. */
export function countFrontMatterLines(lines: string[]): number {
  if (!OPENING_DELIMITER_PATTERN.test(lines[0])) return 0;
  const closingIndex = lines.findIndex((line, index) => index > 0 && CLOSING_DELIMITER_PATTERN.test(line));
  if (closingIndex === -1) return 0;

  // Prose between two horizontal rules has the same delimiters, but does not start with a key.
  const firstEntry = lines.slice(1, closingIndex).find((line) => !BLANK_OR_COMMENT_PATTERN.test(line));
  const isYaml = firstEntry === undefined ? closingIndex === 1 : YAML_KEY_PATTERN.test(firstEntry);
  return isYaml ? closingIndex + 1 : 0;
}
