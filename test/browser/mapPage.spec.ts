import { expect, test } from '@playwright/test';

import mapPage from '@/shared/map/page.generated.json';
import { palettes } from '@/shared/theme/tokens';

test.use({ viewport: { width: 400, height: 600 }, hasTouch: true });

/** On Taveuni, 46 pixels west of the date line. */
const CAMERA = { lat: -16.8, lon: 179.999, zoom: 16 };
const MIDDLE = { x: 200, y: 300 };
const ACROSS_THE_LINE = { x: 293, y: 300 };

/** The page by itself, spoken to as the WebView does it. Its clock stands still, so a press lasts as long as the test says. */
async function openPage(page, target: 'document' | 'window' = 'window') {
  await page.clock.install({ time: 0 });
  await page.setContent(
    mapPage.html.replace(
      '<head>',
      '<head><script>said = []; ReactNativeWebView = { postMessage: (text) => said.push(JSON.parse(text)) }</script>',
    ),
  );
  await page.clock.pauseAt(3_600_000);

  const send = (message) =>
    page.evaluate(([on, data]) => window[on].dispatchEvent(new MessageEvent('message', { data })), [target, JSON.stringify(message)]);
  const said = (type) => page.evaluate((wanted) => window.said.filter((message) => message.type === wanted), type);
  await send({ type: 'look', palette: palettes.light, isDark: false, label: 'Map' });
  await send({ type: 'camera', camera: CAMERA });
  return { send, said };
}

/** The browser sends its resize event in real time, which the page's stopped clock does not wait for. */
async function resize(page) {
  await page.evaluate(() => addEventListener('resize', () => (window.resizedTo = innerHeight)));
  await page.setViewportSize({ width: 333, height: 277 });
  await expect.poll(() => page.evaluate(() => window.resizedTo)).toBe(277);
}

const POINTERS = {
  mouse: async ({ mouse }) => ({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  async finger(page) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return { down: (...spots) => touch('touchStart', spots), move: (spot) => touch('touchMove', [spot]), up: () => touch('touchEnd', []) };
  },
};

for (const [name, pickUp] of Object.entries(POINTERS)) {
  test(`a held ${name} long-presses exactly once, and never after a drag`, async ({ page }) => {
    const { said } = await openPage(page);
    const pointer = await pickUp(page);

    await pointer.down(ACROSS_THE_LINE);
    await page.clock.runFor(600);
    // Android adds this event of its own to a hold.
    await page.getByRole('application').dispatchEvent('contextmenu');
    await page.clock.runFor(2000);
    await pointer.up();
    expect(await said('longPress')).toMatchObject([{ point: { lat: expect.closeTo(-16.8, 4), lon: expect.closeTo(-179.999, 4) } }]);
    expect(await said('tap')).toEqual([]);

    await pointer.down(MIDDLE);
    await pointer.move({ x: 140, y: 300 });
    await pointer.move(MIDDLE);
    await page.clock.runFor(2000);
    await pointer.up();

    await pointer.down(MIDDLE);
    await pointer.up();
    await page.clock.runFor(2000);
    expect(await said('longPress')).toHaveLength(1);
  });
}

test('two resting fingers are no long-press', async ({ page }) => {
  const { said } = await openPage(page);

  await (await POINTERS.finger(page)).down(MIDDLE, ACROSS_THE_LINE);
  await page.clock.runFor(2000);

  expect(await said('longPress')).toEqual([]);
});

for (const target of ['document', 'window'] as const) {
  test(`a marker sent on the ${target} is drawn with no tiles, tapped across the date line, and removed`, async ({ page }) => {
    const { send, said } = await openPage(page, target);
    const isAnythingDrawn = () =>
      page.evaluate(() =>
        [...document.querySelectorAll('canvas')].some((tile) => tile.getContext('2d').getImageData(0, 0, 256, 256).data.some(Boolean)),
      );

    await send({ type: 'markers', put: [{ id: 'tub', lat: -16.8, lon: -179.999, glyph: 'container', style: 'due' }], remove: [] });
    await page.mouse.click(ACROSS_THE_LINE.x + 15, ACROSS_THE_LINE.y);
    await page.mouse.click(MIDDLE.x, MIDDLE.y);
    expect(await isAnythingDrawn()).toBe(true);
    expect(await said('tap')).toMatchObject([{ markerId: 'tub' }, { markerId: null }]);

    await send({ type: 'markers', put: [], remove: ['tub'] });
    expect(await isAnythingDrawn()).toBe(false);
  });
}

test('the page reports a move by the arrow keys, and none for the app’s own or for a resize', async ({ page }) => {
  const { send, said } = await openPage(page);

  await send({ type: 'camera', camera: { ...CAMERA, zoom: 17 } });
  await page.clock.runFor(50);
  await send({ type: 'camera', camera: { ...CAMERA, zoom: 18 } });
  await page.clock.runFor(1000);
  await resize(page);
  await page.clock.runFor(1000);
  expect(await said('move')).toEqual([]);

  await page.getByRole('application').press('Shift+ArrowRight');
  await page.clock.runFor(1000);
  expect(await said('move')).toMatchObject([{ camera: { lon: expect.closeTo(-179.9997, 4), zoom: 18 } }]);
});

test('a resize in the middle of a move lets the move finish', async ({ page }) => {
  const { said } = await openPage(page);

  await page.getByRole('application').press('Shift+ArrowLeft');
  await page.clock.runFor(100);
  await resize(page);
  await page.clock.runFor(1000);

  const { camera } = (await said('move')).at(-1);
  expect(camera.lon).toBeLessThan(CAMERA.lon - 0.005);
});
