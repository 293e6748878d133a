import type { Locator } from '@playwright/test';

import { LANGUAGES } from '@/shared/i18n/languages';
import { pinsTable } from '@/shared/storage/pins';
import { aPin } from '@test/support/pins';

import { expect, test } from './support/flow';
import { HOME, openApp, PHONE } from './support/phone';
import { startWithRecords } from './support/records';
import { speakerOf, type Speaker } from './support/speaker';

const MIRRORED = { title: 'right', firstTab: 'right', firstMode: 'right', firstDay: 'right', settings: 'left' };
const UNMIRRORED = { title: 'left', firstTab: 'left', firstMode: 'left', firstDay: 'left', settings: 'right' };

/** Where its content is drawn. The box of a text can be as wide as the page. */
async function sideOf(part: Locator) {
  const middle = await part.first().evaluate((element) => {
    const content = new Range();
    content.selectNodeContents(element);
    const { left, right } = content.getBoundingClientRect();
    return (left + right) / 2;
  });
  return middle < PHONE.viewport.width / 2 ? 'left' : 'right';
}

async function layoutOfToday({ find }: Speaker) {
  return {
    title: await sideOf(find('heading', 'common.today')),
    firstTab: await sideOf(find('tab', 'common.tabs.today')),
    firstMode: await sideOf(find('radio', 'common.mode.mosquito')),
    firstDay: await sideOf(find('group', 'today.week.title').getByRole('button')),
    settings: await sideOf(find('button', 'common.settings')),
  };
}

/** Its characters by where they are drawn: line by line, each from left to right. */
function asDrawn(text: Locator) {
  return text.first().evaluate(({ firstChild: node }) => {
    const drawn = node.textContent.split('').map((character, index) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      return { character, box: range.getBoundingClientRect() };
    });
    return drawn
      .filter(({ box }) => box.width > 0.5)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ character }) => character)
      .join('');
  });
}

test.describe('on a device set to Arabic', () => {
  test.use({ locale: 'ar-EG' });

  test('acceptance 12: the app launches in Arabic, laid out from right to left', async ({ page }) => {
    const arabic = speakerOf(page, 'ar');
    await page.goto('/');
    await page.getByRole('button', { name: 'متابعة' }).click();

    const back = arabic.find('button', 'common.action.back');
    expect(await sideOf(back)).toBe('right');
    await expect(back.getByText(/./)).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');

    await arabic.find('button', 'welcome.next').click();
    await arabic.find('button', 'welcome.location.useMine').click();
    await expect.poll(() => layoutOfToday(arabic)).toEqual(MIRRORED);
  });

  test('signed figures, temperatures and Latin names keep their order', async ({ page }) => {
    await openApp(page);
    expect(await asDrawn(page.getByText(/\+\d/))).toMatch(/\+\d+$/);
    expect(await asDrawn(page.getByText('°C'))).toMatch(/^\d+\s°C$/);

    await speakerOf(page, 'ar').find('tab', 'common.tabs.guide').click();
    await page.getByRole('button', { name: 'Aedes' }).click();
    expect(await asDrawn(page.getByText(/رسم.*Aedes albopictus/))).toContain('Aedes albopictus');
    // The scale's unit is an Arabic word, so the figure is read first by standing on its right.
    expect(await asDrawn(page.getByText(/^\W1\sمم\W$/))).toMatch(/^مم\s1$/);
  });

  test('the map is not mirrored: a pin east of home lies to its right', async ({ page }) => {
    const { find, nameOf } = speakerOf(page, 'ar');
    await startWithRecords(page, pinsTable, [aPin({ kind: 'pond', lat: HOME.lat, lon: HOME.lon + 0.003 })]);
    await openApp(page, '/map');
    const map = page.getByTitle(nameOf('common.tabs.map')).contentFrame().getByRole('application');
    const zoom = Number((await map.locator('img').last().getAttribute('src')).split('/').at(-3));
    const { width, height } = await map.boundingBox();

    await map.click({ position: { x: width / 2 + (0.003 / 360) * 256 * 2 ** zoom, y: height / 2 } });

    await expect(find('heading', 'map.kind.pond')).toBeVisible();
  });
});

for (const locale of ['ar', 'ur'] as const) {
  test(`choosing ${locale} in the app mirrors it, and choosing English turns it back`, async ({ page }) => {
    const [english, other] = [speakerOf(page, 'en'), speakerOf(page, locale)];
    async function switchLanguage(from: Speaker, to: Speaker, name: string) {
      await from.find('button', 'common.settings').click();
      await from.find('button', 'common.language').click();
      await page.getByRole('radio', { name }).click();
      await to.find('button', 'common.action.back').click();
    }
    await openApp(page);

    await switchLanguage(english, other, LANGUAGES[locale].name);
    await expect.poll(() => layoutOfToday(other)).toEqual(MIRRORED);
    await page.reload();
    await expect.poll(() => layoutOfToday(other)).toEqual(MIRRORED);

    await switchLanguage(other, english, 'English');
    await expect.poll(() => layoutOfToday(english)).toEqual(UNMIRRORED);
  });
}
