import { expect, test } from './support/flow';
import { goBack, openApp, openTab } from './support/phone';
import { addPin, openPin, savePin } from './support/pins';
import { factorRows } from './support/today';

const mapOf = (page) => page.getByTitle('Map').contentFrame().getByRole('application', { name: 'Map' });

test('acceptance 3: a long-press pins a tire, which shows on the map and adds 5 to the score', async ({ page }) => {
  await openApp(page, '/map');
  await expect(page.getByRole('heading', { name: 'Long-press to mark standing water' })).toBeVisible();
  const position = { x: 150, y: 260 };

  await mapOf(page).hover({ position });
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Mark standing water', exact: true })).toBeVisible();
  await page.mouse.up();
  await savePin(page, { kind: 'Tire', notes: 'Behind the shed' });

  await expect(page.getByRole('button', { name: 'Standing water 1 pin' })).toBeVisible();
  await mapOf(page).click({ position });
  await expect(page.getByRole('heading', { name: 'Tire' })).toBeVisible();
  await expect(page.getByText('Behind the shed')).toBeVisible();

  await goBack(page);
  await openTab(page, 'Today');
  await expect(factorRows(page).filter({ hasText: '+5 water pins' })).toContainText('1 water pin nearby');
});

test('a pin saved really offline, on a map that never had tiles, survives a restart with its notes as text', async ({ page, context }) => {
  const notes = `<img src=x onerror="throw 1"> '); DROP TABLE pins; -- {{count}}`;
  await page.route('**/v1/config', (route) => route.abort());
  await openApp(page, '/map');
  await expect(mapOf(page)).toBeVisible();

  await context.setOffline(true);
  await addPin(page, { kind: 'Gutter', notes });
  await context.setOffline(false);
  await page.reload();

  await openPin(page, 'Gutter');
  await expect(page.getByRole('heading', { name: 'Gutter' })).toBeVisible();
  await expect(page.getByText(notes).last()).toBeVisible();
});
