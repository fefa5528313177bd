import MarkdownIt, { type Token } from 'markdown-it';

/** The link reference definitions of a note, by normalized label. */
export type LinkReferences = Record<string, { href: string; title: string }>;

// The renderer recurses once per level, so thousands of nested emphasis markers would overflow the stack.
const MAX_INLINE_DEPTH = 20;

const inlineParser = new MarkdownIt({ html: false, linkify: true, typographer: false });
// `.md` is a top-level domain, so fuzzy links would include file names such as "notes.md".
inlineParser.linkify.set({ fuzzyLink: false });

/** Returns `undefined` if `source` is nested too deeply to render, in which case it is shown as written. */
export function parseInlineTokens(source: string, references?: LinkReferences): Token[] | undefined {
  const tokens = inlineParser.parseInline(source, { references })[0].children ?? [];
  return tokens.some((token) => token.level > MAX_INLINE_DEPTH) ? undefined : tokens;
}
