import { createContext } from 'react';

import type { ExtractedAction } from '@/lib/actions/extract-actions';
import type { LinkReferences } from '@/lib/markdown/inline-tokens';

interface PreviewEnvironment {
  references?: LinkReferences;
  onOpenUrl?: (url: string) => void;
  onToggleAction?: (action: ExtractedAction) => void;
}

/** Empty outside Preview, so that a link in an Inbox row leaves the tap to its row. */
export const PreviewContext = createContext<PreviewEnvironment>({});
