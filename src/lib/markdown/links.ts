const OPENABLE_URL_PATTERN = /^(?:https?|mailto|tel):/i;

/** Other schemes could start an action in another app, so a tap on them does nothing. */
export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}
