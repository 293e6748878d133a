import type { Page } from '@playwright/test';

import { test as flow } from '../flow';
import { speakerOf } from '../speaker';
import { startWithTourRecords, TOUR_TIME } from './records';
import { STOPS } from './stops';

export const tourTest = flow.extend({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
  notificationPermission: 'askable',
  samplePosts: true,
  serverTime: TOUR_TIME,
});

function pathPatternOf(route: string) {
  const path = route.replace('(tabs)/', '').replace(/\/?index$/, '');
  return `^/${path.replace(/\[\w+\]|\+not-found/g, '[^/]+')}$`;
}

/** A browser goes back in its own time. If the next tap comes first, the router takes the late arrival for a new move. */
function markBusyWhileGoingBack() {
  const go = history.go.bind(history);
  history.go = (delta) => {
    document.documentElement.ariaBusy = 'true';
    go(delta);
  };
  addEventListener('popstate', () => (document.documentElement.ariaBusy = null));
}

/** Resolves after a frame in which nothing on the page changed and nothing was loading. */
function settle(page: Page) {
  return page.evaluate(async () => {
    let changed = true;
    const watcher = new MutationObserver(() => (changed = true));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    while (changed || document.querySelector('[aria-busy="true"]')?.checkVisibility()) {
      changed = false;
      await new Promise(requestAnimationFrame);
    }
    watcher.disconnect();
    for (const animation of document.getAnimations()) if (animation instanceof CSSTransition) animation.finish();
  });
}

/** Walks every stop from first launch, on a device set to `locale`. Gives what `inspect` found, each under its stop's name. */
export async function tour(page: Page, locale: string, inspect: (page: Page, stopName: string) => Promise<string[]>): Promise<string[]> {
  const speaker = speakerOf(page, locale);
  const findings: string[] = [];
  tourTest.slow();
  await startWithTourRecords(page);
  await page.clock.setSystemTime(TOUR_TIME);
  await page.addInitScript(markBusyWhileGoingBack);
  await page.goto('/');

  for (const { name, route, isOverlay, steps } of STOPS) {
    await tourTest.step(name, async () => {
      for (const step of steps) {
        await step(speaker);
        await settle(page);
      }
      if (route) await page.waitForFunction((pattern) => new RegExp(pattern).test(location.pathname), pathPatternOf(route));
      if (isOverlay) await page.getByRole('dialog').waitFor();
      findings.push(...(await inspect(page, name)).map((finding) => `${name}: ${finding}`));
    });
  }
  return findings;
}
