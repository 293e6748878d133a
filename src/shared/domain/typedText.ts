/** Drops what a paste can carry but is no character. SQLite ends a text at a NUL, and the server refuses that or half an emoji. */
export function withoutBrokenCharacters(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '');
}

/** `trim` leaves zero-width spaces and direction marks, which come along with a paste. */
export function looksEmpty(text: string): boolean {
  return !/[^\s\p{Cc}\p{Cf}]/u.test(text);
}
