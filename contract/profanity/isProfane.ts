import type { Locale } from '../locales';
import { WORD_LISTS } from './wordLists';

const UNSPACED: readonly Locale[] = ['zh', 'ja', 'ko'];

/** Zero-width characters, variation selectors, and Arabic's optional vowel marks and stretching stroke. */
const IGNORED = /[\p{Cf}\u0640]|\u034f|[\ufe00-\ufe0f]|[\u064b-\u0652]/gu;

/** Letters that writers use for one another. Latin diacritics are not among them: Turkish "sık" is innocent. */
const SAME_LETTERS: Record<string, string> = { ß: 'ss', ё: 'е', أ: 'ا', إ: 'ا', ة: 'ه', ہ: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', '!': 'i', 3: 'e', 4: 'a', '@': 'a', $: 's' };
const STRETCHED_LETTER = /(.)\1{2,}/gu;

const swap = (text: string, table: Record<string, string>) => [...text].map((letter) => table[letter] ?? letter).join('');

/** Lower-case words with one space between them. */
function normalise(text: string, locale: Locale): string {
  return swap(text.normalize('NFKC').replace(IGNORED, '').toLocaleLowerCase(locale), SAME_LETTERS)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Matches the curse, or its letters spelled out one by one, in normalised text that has a space at each end. */
function patternOf(curse: string, locale: Locale): string {
  const words = normalise(curse, locale);
  const edge = (isOpen: boolean) => (isOpen || UNSPACED.includes(locale) ? '' : ' ');
  const written = edge(curse.startsWith('*')) + words.replaceAll(' ', ' ?') + edge(curse.endsWith('*'));
  const spelledOut = words.replaceAll(' ', '').replace(/\P{M}\p{M}*/gu, ' $&');
  return `${written}|${spelledOut} `;
}

const matchers: Partial<Record<Locale, RegExp>> = {};

/** Checks one language only, since an everyday word of one is a curse in another. */
export function isProfane(text: string, locale: Locale): boolean {
  const { curses, innocent = [] } = WORD_LISTS[locale];
  const matcher = (matchers[locale] ??= new RegExp(curses.map((curse) => patternOf(curse, locale)).join('|'), 'u'));

  return [text, swap(text, LOOKALIKES)]
    .map((reading) => innocent.reduce((words, phrase) => words.replaceAll(phrase, ' '), normalise(reading, locale)))
    .flatMap((words) => [words.replace(STRETCHED_LETTER, '$1'), words.replace(STRETCHED_LETTER, '$1$1')])
    .some((words) => matcher.test(` ${words} `));
}
