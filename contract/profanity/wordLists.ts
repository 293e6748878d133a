import type { Locale } from '../locales';
import ar from './lists/ar.json';
import bn from './lists/bn.json';
import de from './lists/de.json';
import en from './lists/en.json';
import es from './lists/es.json';
import fr from './lists/fr.json';
import hi from './lists/hi.json';
import id from './lists/id.json';
import ja from './lists/ja.json';
import ko from './lists/ko.json';
import pt from './lists/pt.json';
import ru from './lists/ru.json';
import tr from './lists/tr.json';
import ur from './lists/ur.json';
import vi from './lists/vi.json';
import zh from './lists/zh.json';

export type WordList = {
  /** A `*` at either end stands for any letters. A space also matches the joined spelling. */
  curses: string[];
  /** Harmless phrases that contain a curse, which happens where words are not spaced. */
  innocent?: string[];
};

export const WORD_LISTS: Record<Locale, WordList> = { ar, bn, de, en, es, fr, hi, id, ja, ko, pt, ru, tr, ur, vi, zh };
