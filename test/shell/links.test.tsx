import { act, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';

import { renderApp } from '@test/support/renderApp';

afterEach(() => getLinkingURL.mockReturnValue(null));

async function expectOnlyTabsOn(name) {
  await screen.findByRole('tab', { name, selected: true });
  expect(router.canDismiss()).toBe(false);
}

test('a reminder tapped on a screen that a link opened returns to the tabs beneath it', async () => {
  getLinkingURL.mockReturnValue('stillgrass://first-aid/tick');
  const { notifier } = await renderApp();
  await screen.findByRole('button', { name: 'Back' });
  await act(async () => notifier.tap({ type: 'weekly' }));
  await expectOnlyTabsOn('Checklist');

  await act(async () => notifier.tap({ type: 'larva' }));
  await expectOnlyTabsOn('Map');
});

test('a link to an unknown genus ends on the guide', async () => {
  await renderApp({ path: '/guide/dragon' });
  await expectOnlyTabsOn('Guide');
});

test('a link to no page leads back to Today', async () => {
  await renderApp({ path: '/no/such/page' });
  await userEvent.press(await screen.findByRole('button', { name: 'Back to Today' }));
  await expectOnlyTabsOn('Today');
});
