import fc from 'fast-check';

import { LOCALES } from '@stillgrass/contract/locales';
import { isProfane } from '@stillgrass/contract/profanity/isProfane';
import { WORD_LISTS } from '@stillgrass/contract/profanity/wordLists';
import { captions } from '@test/fixtures/captions.json';

describe.each(LOCALES)('in %s', (locale) => {
  const curses = WORD_LISTS[locale].curses.map((curse) => curse.replace(/^\*|\*$/g, ''));

  it('accepts captions about bites, bodies and animals that public lists block', () => {
    expect(captions[locale].filter((caption) => isProfane(caption, locale))).toEqual([]);
  });

  it('finds every listed curse inside such a caption, in capitals and split by zero-width characters', () => {
    const disguises = curses.flatMap((curse) => [curse, curse.toLocaleUpperCase(locale), [...curse].join('\u200b')]);
    expect(disguises.filter((curse) => !isProfane(`${captions[locale][0]}, ${curse}!`, locale))).toEqual([]);
  });
});

it.each([
  ['en', 'Fucking mosquitoes'],
  ['en', 'ｓｈｉｔ'],
  ['en', 'what a s.h.i.t day'],
  ['en', 'shiiiiit'],
  ['en', 'asssssshole'],
  ['en', 'sh1t'],
  ['en', 'f*ck this'],
  ['en', 'ass-hole'],
  ['tr', 'SİKTİR'],
  ['es', 'hijodeputa'],
  ['de', 'Scheißmücken'],
  ['ru', 'долбоёб'],
  ['ar', 'يا شَرْمـــوطة'],
  ['zh', '这些蚊子真他妈的多'],
  ['zh', '傻 逼'],
  ['ja', 'このｸｿ野郎が'],
  ['ko', '모기씨발진짜'],
  ['ko', '다시발견 시발'],
])('refuses in %s: %s', (locale, caption) => {
  expect(isProfane(caption, locale)).toBe(true);
});

it.each([
  ['en', 'Shiitake logs in Scunthorpe'],
  ['en', "It's hit the river Niger"],
  ['en', 'A bite, a pute and a puta'],
  ['en', ''],
  ['fr', 'La pluie est en retard'],
  ['tr', 'SIK SIK SIKTIRMA'],
  ['es', 'Agua en un cono, junto a la computadora'],
  ['ko', '진드기 다시 발견'],
  ['ko', '감염병신고는 시발점입니다'],
  ['ja', 'ボウフラが死ねば減る'],
  ['vi', 'Lon nước cạnh cây đu đủ'],
])('accepts in %s: %s', (locale, caption) => {
  expect(isProfane(caption, locale)).toBe(false);
});

it('finds a curse whatever text surrounds it', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, anyText, (before, after) => isProfane(`${before} shit ${after}`, 'en')),
    { seed: 1 },
  );
});
