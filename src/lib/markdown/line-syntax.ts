/** Regular expression sources for the markers that can start a line. */
export const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)])\s{1,4}`;
export const CHECKBOX_MARKER = String.raw`\[[ xX]\]`;
export const TODO_MARKER = '(?:TODO|DONE):';
const HEADING_MARKER = String.raw`#{1,6}(?:\s+|$)`;

const LINE_PREFIX_PATTERN = new RegExp(
  String.raw`^(\s*)(${LIST_MARKER})?(?:(${CHECKBOX_MARKER}(?:\s|$))|(${TODO_MARKER}\s?)|(${HEADING_MARKER}))?`,
);
const TAB_WIDTH = 4;

/** The parts of a line in source order. A marker includes its trailing space and is empty if absent. */
export interface LineParts {
  indentation: string;
  listMarker: string;
  checkboxMarker: string;
  todoMarker: string;
  headingMarker: string;
  content: string;
}

export function parseLine(line: string): LineParts {
  const [
    prefix = '',
    indentation = '',
    listMarker = '',
    checkboxMarker = '',
    todoMarker = '',
    headingMarker = '',
  ] = LINE_PREFIX_PATTERN.exec(line) ?? [];
  return {
    indentation,
    listMarker,
    checkboxMarker,
    todoMarker,
    headingMarker,
    content: line.slice(prefix.length),
  };
}

export function countColumns(text: string): number {
  return text.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}
