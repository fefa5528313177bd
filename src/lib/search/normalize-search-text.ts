// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, soft hyphens and emoji presentation marks.
// Marks that change a word, such as Devanagari vowels and Japanese voicing marks, are kept.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F\uFE00-\uFE0F\u20E3\u00AD]/g;

/** Letters that Unicode does not decompose, and the modifier apostrophe, which it classifies as a letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Han, kana, Hangul, Thai, Lao, Myanmar and Khmer: each character is a token, so words match in mid-sentence.
const UNSPACED_CHARACTER = String.raw`[\u3400-\u9FFF\u3005-\u3007\u3041-\u30FA\u30FC-\u30FF\uAC00-\uD7A3\u0E01-\u0EFF\u1000-\u109F\u1780-\u17FF\u{20000}-\u{323AF}]`;
const WORD = String.raw`(?:[a-z0-9]+|(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}])+[+#]*`;
const EMOJI = String.raw`\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]{2}`;

/** Matches the tokens of folded text. `+` and `#` stay on the end of a word, so "C++" differs from "C". */
const TOKEN_PATTERN = new RegExp(`${UNSPACED_CHARACTER}|${WORD}|${EMOJI}`, 'gu');

/** Removes differences of case, accents and width. Call it once per text: on Android it calls into Java. */
export function foldText(text: string): string {
  // Marks are also removed first, because normalization is quadratic in the length of a run of them.
  return text
    .replace(IGNORED_MARK_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

export function splitTokens(foldedText: string): string[] {
  return foldedText.match(TOKEN_PATTERN) ?? [];
}

/** The one tokenizer for notes and queries. */
export function tokenizeText(text: string): string[] {
  return splitTokens(foldText(text));
}
