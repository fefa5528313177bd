import { splitLinesWithoutCode } from '@/lib/markdown/code-fences';
import { isHeadingLine } from '@/lib/markdown/headings';

import { createLineLabel } from './summarize-body';

/** For each line of `body`, the nearest heading above it. The title is not a section heading. */
export function listSectionHeadings(body: string, titleLineIndex: number): (string | null)[] {
  const lines = splitLinesWithoutCode(body);
  let heading: string | null = null;
  return lines.map((line, lineIndex) => {
    if (lineIndex > titleLineIndex && isHeadingLine(lines, lineIndex))
      heading = createLineLabel(line) || null;
    return heading;
  });
}
