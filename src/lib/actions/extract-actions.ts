import { splitLinesWithoutCode } from '@/lib/markdown/code-fences';

import { parseActionLine, type ActionLine } from './action-line';

export interface ExtractedAction extends ActionLine {
  lineIndex: number;
}

/** The one definition of which lines are actions, shared by the Inbox, the badges and Preview. */
export function extractActions(body: string): ExtractedAction[] {
  const actions: ExtractedAction[] = [];
  splitLinesWithoutCode(body).forEach((line, lineIndex) => {
    const actionLine = parseActionLine(line);
    if (actionLine) actions.push({ lineIndex, ...actionLine });
  });
  return actions;
}
