import type { InboxGrouping } from '@/lib/inbox/inbox-item';

import type { DatabaseContext } from '../database-context';
import { readSetting, writeSetting } from '../settings';

export interface InboxLayout {
  grouping: InboxGrouping;
  collapsedGroupKeys: string[];
}

export async function listCollapsedGroupKeys(context: DatabaseContext): Promise<string[]> {
  return JSON.parse((await readSetting(context, 'collapsedGroupKeys')) ?? '[]');
}

export async function getInboxLayout(context: DatabaseContext): Promise<InboxLayout> {
  return {
    grouping: (await readSetting(context, 'inboxGrouping')) === 'dueDate' ? 'dueDate' : 'source',
    collapsedGroupKeys: await listCollapsedGroupKeys(context),
  };
}

export function setInboxGrouping(context: DatabaseContext, grouping: InboxGrouping): Promise<void> {
  return writeSetting(context, 'inboxGrouping', grouping);
}

export async function setGroupCollapsed(
  context: DatabaseContext,
  groupKey: string,
  isCollapsed: boolean,
): Promise<void> {
  const otherKeys = (await listCollapsedGroupKeys(context)).filter((key) => key !== groupKey);
  await writeSetting(
    context,
    'collapsedGroupKeys',
    JSON.stringify(isCollapsed ? [...otherKeys, groupKey] : otherKeys),
  );
}
