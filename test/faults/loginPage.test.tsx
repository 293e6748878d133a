import { screen } from '@testing-library/react-native';

import { createServerServices } from '@/device/http/serverServices';
import { HOUR_MS, MINUTE_MS } from '@/shared/domain/calendar';
import { controlForeground } from '@test/support/foreground';
import { ACCRA, aDevice, aPostIn } from '@test/support/posts';
import { createTestServices } from '@test/support/testServices';

import { savedKeys, scoresShown, startApp } from './support/phone';
import { control, fillPost, open, openTab, tap, wait } from './support/user';

const comeBackAfter = controlForeground();

/** Puts the real HTTP clients behind a network that answers every request with its own page. Gives the way to log in. */
function joinHotelWifi(services) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, status: 200, json: async () => JSON.parse('<html>Log in</html>') });
  const clients = createServerServices(services.serverUrl);
  const restorers = ['weather', 'config', 'community'].map((name) => {
    const working = { ...services[name] };
    Object.assign(services[name], clients[name]);
    return () => Object.assign(services[name], working);
  });

  return async function logIn() {
    restorers.forEach((restore) => restore());
    await comeBackAfter(MINUTE_MS);
    await wait();
  };
}

describe('behind a Wi-Fi login page', () => {
  test('a first visit keeps nothing of the page, and gets its score on coming back from logging in', async () => {
    const services = await createTestServices();
    const logIn = joinHotelWifi(services);
    await startApp({ services, settings: { mode: 'tick' } });
    await wait(5000);
    expect(screen.getByText('No weather yet – connect to estimate.')).toBeOnTheScreen();
    expect(await savedKeys(/answer/)).toEqual([]);

    await logIn();
    expect(scoresShown()).toEqual([66]);
    expect(await savedKeys(/answer/)).toHaveLength(3);
  });

  test('saved answers stand in, and no post, report or wipe takes the page for a success', async () => {
    const services = await createTestServices();
    await services.community.createPost(aPostIn({ ...ACCRA, mode: 'tick' }, { caption: 'Buy pills' }), aDevice());
    const app = await startApp({ services, settings: { mode: 'tick' } });

    const logIn = joinHotelWifi(services);
    jest.setSystemTime(Date.now() + 4 * HOUR_MS);
    await app.restart();
    await wait(5000);
    expect(scoresShown()).toEqual([69]);
    expect(control('Last updated 4 hours ago')).toBeOnTheScreen();

    await openTab('/community');
    await wait(5000);
    expect(control(/^No connection to the feed. Last updated/)).toBeOnTheScreen();
    await tap('Post options', 'Report');
    await fillPost('On the dog');
    await tap('Post');
    await wait(MINUTE_MS);

    await open('/settings');
    await tap('Delete all my data', 'Delete everything', 'Wait', 'Back');
    await logIn();
    await tap('Retry');
    expect(services.community.stored()).toMatchObject([{ caption: 'On the dog' }, { caption: 'Buy pills', reportCount: 1 }]);
  });
});
