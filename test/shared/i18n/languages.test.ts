import i18next, { t } from 'i18next';

import { matchLocale } from '@/shared/i18n/languages';
import { startI18n } from '@/shared/i18n/startI18n';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hant-TW'], 'zh'],
  [['in-ID'], 'id'],
  [['ur_PK'], 'ur'],
  [['ku-TR', 'tr-TR', 'en-US'], 'tr'],
  [['sw-KE'], 'en'],
])('a device set to %j gets %s', (tags, locale) => {
  expect(matchLocale(tags)).toBe(locale);
});

describe('with Turkish in use', () => {
  const strings = {
    './en/common.json': { today: 'Today', home: 'Home', settings: 'Settings' },
    './tr/common.json': { today: 'Bugün', home: '' },
    './de/common.json': { today: 'Heute' },
  };
  const files = Object.assign(
    jest.fn((path) => strings[path]),
    { keys: () => Object.keys(strings) },
  );
  beforeAll(() => startI18n(files, 'tr-TR'));

  test('an empty or missing string falls back to English', () => {
    expect([t('common.today'), t('common.home'), t('common.settings')]).toEqual(['Bugün', 'Home', 'Settings']);
  });

  test('another language is read only when it is chosen', async () => {
    expect(files.mock.calls.flat().sort()).toEqual(['./en/common.json', './tr/common.json']);
    await i18next.changeLanguage('de-TR');
    expect(t('common.today')).toBe('Heute');
  });
});
