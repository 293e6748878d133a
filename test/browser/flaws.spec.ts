import { expect, test } from '@playwright/test';

import { findFlaws, findViolations, startWithAxe } from './support/flaws';

test('the tour’s detector reports each kind of flaw, and lets a strip scroll', async ({ page }) => {
  await page.setContent(`
    <p>today.week.title</p>
    <p aria-label="map.goHome">Home</p>
    <p>Day {{day}}</p>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Cut at the side</p>
    <p style="width: 60px; height: 20px; overflow: hidden">Cut at the foot</p>
    <p style="margin-left: 380px; width: 200px">Past the edge</p>
    <p style="width: 60px; overflow-wrap: break-word">Kopfschmerzen</p>
    <div role="button" style="width: 38px; height: 44px">7</div>
    <div role="button" aria-label="Edit" style="margin-left: 370px; width: 44px; height: 44px"></div>
    <div style="overflow-x: auto"><div role="button" style="margin-left: 500px; width: 90px; height: 44px">Sunday</div></div>`);

  expect(await findFlaws(page)).toEqual([
    'raw key: today.week.title',
    'raw key: map.goHome',
    'unfilled placeholder: Day {{day}}',
    'overflow: Cut at the side',
    'overflow: Cut at the foot',
    'overflow: Past the edge',
    'broken word: Kopfschmerzen',
    'small target: 7',
    'off screen: Edit',
  ]);
});

test('axe, as the tour runs it, reports faults of level A and of level AA', async ({ page }) => {
  await startWithAxe(page);
  await page.goto('data:text/html,<html lang="en"><title>Faults</title><button></button><p style="color: silver">Faint</p>');

  expect(await findViolations(page)).toEqual([expect.stringMatching(/^button-name/), expect.stringMatching(/^color-contrast/)]);
});
