import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PostList } from '@/features/community/components/PostList';
import { HOUR_MS } from '@/shared/domain/calendar';
import { aDevice, aPostIn, ACCRA } from '@test/support/posts';
import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';

import { press } from './press';

let services;

beforeEach(async () => (services = await createTestServices()));

const publish = (caption, author = aDevice()) => services.community.createPost(aPostIn(ACCRA, { caption }), author);
const rowCount = () => screen.UNSAFE_getByType(PostList).props.posts.length;

async function flood(count) {
  const spammer = aDevice();
  for (let made = 0; made < count; made++) await publish('Buy pills', spammer);
}

it('loads the feed a page at a time, and a refresh reads only the first', async () => {
  await flood(45);
  await renderApp({ services, path: '/community' });
  await waitFor(() => expect(rowCount()).toBe(20));
  await press('Show older posts');
  await waitFor(() => expect(rowCount()).toBe(40));

  await publish('Fresh larvae');
  const listPosts = jest.spyOn(services.community, 'listPosts');
  await press('Refresh');
  expect(await screen.findByText('Fresh larvae')).toBeOnTheScreen();
  expect(listPosts).toHaveBeenCalledTimes(1);
});

it('starts from the newest posts when a scrolled feed is opened again an hour later', async () => {
  await flood(25);
  await renderApp({ services, path: '/community' });
  await press('Show older posts');
  await waitFor(() => expect(rowCount()).toBe(25));
  await act(async () => router.navigate('/'));

  await publish('Fresh larvae');
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + HOUR_MS);
  await act(async () => router.navigate('/community'));
  Date.now.mockRestore();
  expect(await screen.findByText('Fresh larvae')).toBeOnTheScreen();
  await waitFor(() => expect(rowCount()).toBe(20));
});

it('reaches the posts behind a blocked author who filled every page, in the feed and in the score', async () => {
  await publish('Larvae in a tyre');
  await flood(210);
  await renderApp({ services, path: '/community' });
  await press('Post options');
  await press(/^Block/);

  expect(await screen.findByText('Larvae in a tyre', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.queryByText('Buy pills')).toBeNull();
  await act(async () => router.navigate('/'));
  expect(await screen.findByText('1 post in this district')).toBeOnTheScreen();
});

it('shows the last list without a server, even if the tab was never opened before', async () => {
  await publish('Larvae in a tyre');
  const app = await renderApp({ services });
  await screen.findByText('1 post in this district');

  services.community.setTrouble({ unreachable: true });
  await app.restart('/community');
  await act(async () => services.system.setOnline(false));
  expect(await screen.findByText(/^No connection to the feed. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Larvae in a tyre')).toBeOnTheScreen();
});

it('does not call the feed empty when it could not be read', async () => {
  services.community.setTrouble({ unreachable: true });
  await renderApp({ services, path: '/community' });
  await act(async () => services.system.setOnline(false));
  expect(await screen.findByText('No connection to the feed')).toBeOnTheScreen();

  services.community.setTrouble();
  await act(async () => services.system.setOnline(true));
  expect(await screen.findByText('No mosquito sightings yet', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

it('hides a post at once, and brings it back on Undo', async () => {
  await publish('Larvae in a tyre');
  await renderApp({ services, path: '/community' });
  await press('Post options');
  await press(/^Hide/);
  expect(screen.queryByText('Larvae in a tyre')).toBeNull();

  await press('Undo');
  expect(screen.getByText('Larvae in a tyre')).toBeOnTheScreen();
});

it('sends a report made offline after a restart, and never shows that post again', async () => {
  const { id } = await publish('Buy pills');
  const app = await renderApp({ services, path: '/community' });
  await press(/Buy pills/);
  await act(async () => services.system.setOnline(false));
  await press('Post options');
  await press(/^Report/);
  expect(screen.queryByText('Buy pills')).toBeNull();
  expect(services.community.stored()).toMatchObject([{ reportCount: 0 }]);

  await app.restart(`/posts/${id}`);
  expect(await screen.findByText('This post is not available')).toBeOnTheScreen();
  await waitFor(() => expect(services.community.stored()).toMatchObject([{ reportCount: 1 }]));
});
