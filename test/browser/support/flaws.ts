import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { TOUCH_TARGET } from '@/shared/theme/tokens';
import { readCatalog } from '@test/support/catalog';

const AREAS = [...new Set(Object.keys(readCatalog('en')).map((key) => key.split('.')[0]))];

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22a', 'wcag22aa'];

/** Runs in the page, so it can use nothing else from this file. */
function inspectPage({ areas, target }: { areas: string[]; target: number }): string[] {
  const RAW_KEY = new RegExp(`\\b(${areas.join('|')})\\.[a-z]\\w+`);
  const UNFILLED = /{{|}}|\bundefined\b|\bNaN\b|\[object /;
  const WORD = /[\p{L}\p{M}\p{N}]+/gu;
  const BREAKS_ANYWHERE = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]/u;
  const CONTROL = '[role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';
  const SLACK = 1;
  const flaws = new Set<string>();

  function checkWording(text: string) {
    if (RAW_KEY.test(text)) flaws.add(`raw key: ${text}`);
    if (UNFILLED.test(text)) flaws.add(`unfilled placeholder: ${text}`);
  }

  function linesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /**
   * Text must lie within every box around it, except along the axis on which one of them scrolls.
   * A panel with a shadow may overhang its parent, so outside one only the boxes that clip count.
   */
  function fits(pieces: DOMRect[], parent: Element) {
    // A font's own line box can be far taller than its letters.
    const reach = parseFloat(getComputedStyle(parent).fontSize) / 2;
    const middles = pieces.map(({ top, bottom }) => (top + bottom) / 2);
    let [scrollsSideways, scrollsDown, isOnPanel] = [false, false, false];
    for (let box = parent; box; box = box.parentElement) {
      const { display, position, overflowX, overflowY, boxShadow } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      if (isOnPanel && overflowX === 'visible' && position !== 'fixed') continue;
      isOnPanel ||= boxShadow !== 'none';
      const { left, right, top, bottom } = box.getBoundingClientRect();
      scrollsSideways ||= overflowX === 'auto';
      scrollsDown ||= overflowY === 'auto';
      if (!scrollsSideways && pieces.some((piece) => piece.left < left - SLACK || piece.right > right + SLACK)) return false;
      if (!scrollsDown && middles.some((middle) => middle - reach < top - SLACK || middle + reach > bottom + SLACK)) return false;
      if (position === 'fixed') break;
    }
    return true;
  }

  function checkText(node: Text) {
    checkWording(node.data);
    // Word by word, since the space at the end of a line may hang over its edge.
    const words = [...node.data.matchAll(WORD)].map(({ 0: word, index }) => {
      // The hyphen of a soft break is measured with the letter after it.
      const from = node.data[index - 1] === '\u00ad' ? index + 1 : index;
      const lines = linesOf(node, from, index + word.length);
      const isBroken = lines.some(({ top }) => Math.abs(top - lines[0].top) > SLACK);
      if (isBroken && !BREAKS_ANYWHERE.test(word)) flaws.add(`broken word: ${word}`);
      return lines;
    });
    if (!fits(words.flat(), node.parentElement)) flaws.add(`overflow: ${node.data}`);
  }

  function checkControl(control: Element, isInStrip: boolean) {
    const { left, right, width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (Math.round(Math.min(width, height)) < target) flaws.add(`small target: ${name}`);
    if (!isInStrip && (left < -SLACK || right > innerWidth + SLACK)) flaws.add(`off screen: ${name}`);
  }

  function checkElement(element: Element, isInStrip = false) {
    const { display, overflowX } = getComputedStyle(element);

    const isCoveredScreen = element.ariaHidden === 'true' && element.clientWidth === innerWidth;
    if (isCoveredScreen || element.matches('noscript') || display === 'none') return;

    for (const attribute of ['aria-label', 'placeholder', 'title']) checkWording(element.getAttribute(attribute) ?? '');
    if (element.matches(CONTROL)) checkControl(element, isInStrip);
    for (const child of element.childNodes) {
      if (child instanceof Element) checkElement(child, isInStrip || overflowX === 'auto');
      if (child instanceof Text) checkText(child);
    }
  }

  checkElement([...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body);
  return [...flaws];
}

/** Raw keys, unfilled placeholders, text that is clipped, spills or breaks mid-word, and controls too small for a thumb. */
export function findFlaws(page: Page): Promise<string[]> {
  return page.evaluate(inspectPage, { areas: AREAS, target: TOUCH_TARGET });
}

/** Call it before the page opens. It reaches the map's frame too. */
export async function startWithAxe(page: Page) {
  // That frame has no address, so axe can't tell that it is of the same origin.
  await page.addInitScript(`${axe.source};axe.configure({ allowedOrigins: [window.origin] })`);
}

export async function findViolations(page: Page): Promise<string[]> {
  const violations = await page.evaluate(
    async (runOnly) =>
      (await (window as unknown as { axe: typeof axe }).axe.run({ runOnly, resultTypes: ['violations'], preload: false })).violations,
    WCAG_A_AND_AA,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
