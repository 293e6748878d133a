import { readdirSync, readFileSync } from 'node:fs';

import { LOCALES } from '@stillgrass/contract/locales';
import { readCatalog } from '@test/support/catalog';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const english = readCatalog('en');
const baseKeys = [...new Set(Object.keys(english).map((key) => key.replace(PLURAL_SUFFIX, '')))];
const placeholdersIn = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(LOCALES)('in %s', (locale) => {
  const plurals = new Intl.PluralRules(locale);

  test('every key is there in every plural form, and no other key is', () => {
    const forms = plurals.resolvedOptions().pluralCategories;
    const wanted = baseKeys.flatMap((key) => (key in english ? key : forms.map((form) => `${key}_${form}`)));
    const catalog = readCatalog(locale);

    expect({
      missing: wanted.filter((key) => !catalog[key]?.trim()),
      extra: Object.keys(catalog).filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('every string has the placeholders of the English one', () => {
    const counts = Array.from({ length: 120 }, (_, count) => plurals.select(count));
    // "Two days" is one word in Arabic. Russian's "one" also covers 21, so it must show its figure.
    const mayLeaveOutCount = (form) => counts.filter((selected) => selected === form).length === 1;

    const wrong = Object.entries(readCatalog(locale)).filter(([key, text]) => {
      const source = english[key.replace(PLURAL_SUFFIX, '_other')] ?? text;
      const optional = mayLeaveOutCount(key.match(PLURAL_SUFFIX)?.[1]) ? '{{count, number}}' : '';
      const needed = (words) =>
        placeholdersIn(words)
          .filter((placeholder) => placeholder !== optional)
          .join();
      return needed(text) !== needed(source);
    });
    expect(wrong).toEqual([]);
  });
});

test.each(LOCALES.filter((locale) => locale !== 'en'))('in %s no sentence is left in English', (locale) => {
  const untranslated = Object.entries(readCatalog(locale)).filter(([key, text]) => text === english[key] && /(\b[a-z]{2,} ){3}/.test(text));
  expect(untranslated).toEqual([]);
});

test('the source uses every key', () => {
  const source = ['app', 'src']
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const literals = new Set(source.match(/(?<=['"])\w+(\.\w+)+(?=['"])/g));
  const templates = source.match(/(?<=`)\w+\.[\w.]*\${[^`]+(?=`)/g).map((key) => {
    const fixedParts = key.split(/\${.*?}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('\\w+')}$`);
  });

  // app.config.ts hands the permission prompts to the system.
  const appKeys = baseKeys.filter((key) => !key.startsWith('permissions.'));
  expect(appKeys.filter((key) => !literals.has(key) && !templates.some((template) => template.test(key)))).toEqual([]);
});

test('the app never says "safe"', () => {
  expect(Object.values(english).filter((text) => /\bsafe(ly|r|st)?\b/i.test(text))).toEqual([]);
});
