import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';

import { press } from './press';

let app;

const type = (caption) => act(async () => fireEvent.changeText(screen.getByLabelText('Caption'), caption));
const setLocation = (isOn) => act(async () => fireEvent(screen.getByRole('switch', { name: 'Add location' }), 'valueChange', isOn));

async function openForm(services?) {
  app = await renderApp({ services, path: '/posts/new' });
  await press('I agree');
}

async function fillForm(caption = 'Larvae in a tyre') {
  await press('Choose from gallery');
  await screen.findByRole('button', { name: 'Remove photo' });
  await screen.findByRole('button', { name: 'Post', disabled: false });
  await type(caption);
}

async function postAndWait(state = 'Sent') {
  await press('Post');
  await screen.findByText(state);
}

it('shares the district but no point unless asked to', async () => {
  await openForm();
  await fillForm('  Larvae in a tyre\n');
  await postAndWait();

  expect(app.community.stored()).toMatchObject([{ caption: 'Larvae in a tyre', districtKey: 'accra-gh', lat: null, lon: null }]);
  expect(await app.photos.list()).toEqual([]);
});

it('shows the chosen photo in the shape that its loading reports', async () => {
  await openForm();
  await fillForm();
  const photo = await waitFor(() => screen.UNSAFE_getByType(Image));
  await act(async () => fireEvent(photo, 'load', { nativeEvent: { source: { width: 960, height: 1280 } } }));

  expect(screen.getByRole('img', { name: /photo/i })).toHaveStyle({ aspectRatio: 0.75 });
});

it('warns while the point is at home, and posts the moved point, rounded', async () => {
  await openForm();
  await fillForm();
  await setLocation(true);
  expect(await screen.findByText(/^This point is at your home/)).toBeOnTheScreen();

  await act(async () => app.map.page().post({ type: 'tap', point: { lat: 5.61234, lon: -0.18765 }, markerId: null }));
  expect(screen.queryByText(/^This point is at your home/)).toBeNull();
  await postAndWait();
  expect(app.community.stored()).toMatchObject([{ lat: 5.612, lon: -0.188 }]);
});

it('drops a position that arrives after location was turned off again', async () => {
  await openForm();
  await fillForm();
  let arrive;
  app.locator.findPosition.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await setLocation(true);
  await setLocation(false);
  await act(async () => arrive({ lat: 5.7, lon: -0.1 }));

  await screen.findByRole('button', { name: 'Post', disabled: false });
  await postAndWait();
  expect(app.community.stored()).toMatchObject([{ lat: null, lon: null }]);
});

it('files a post written away from home under that district, where My posts can delete it', async () => {
  const services = await createTestServices();
  services.locator.findPosition.mockResolvedValue({ lat: 6.688, lon: -1.624 });
  services.geocoder.findLocality.mockResolvedValue({ name: 'Kumasi', countryCode: 'GH' });
  await openForm(services);
  await screen.findByText('The district (Kumasi) is shared even with location off.');
  await fillForm();
  await postAndWait();
  expect(app.community.stored()).toMatchObject([{ districtKey: 'kumasi-gh', lat: null }]);

  await press('Delete');
  await screen.findByText('Delete this post?');
  await press('Delete');
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  await waitFor(() => expect(app.community.stored()).toEqual([]));
});

it('waits for a slow position before it files a post, and spells the district as the geocoder does', async () => {
  const services = await createTestServices();
  let arrive;
  services.locator.findPosition.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  services.geocoder.findLocality.mockResolvedValue({ name: "St. John's", countryCode: 'CA' });
  await openForm(services);
  await fillForm();
  await press('Post');
  await act(async () => arrive({ lat: 47.56, lon: -52.71 }));

  await screen.findByText('Sent');
  expect(app.community.stored()).toMatchObject([{ districtKey: 'st-john-s-ca' }]);
  await app.restart('/posts/new');
  expect(await screen.findByText("The district (St. John's) is shared even with location off.")).toBeOnTheScreen();
});

it('keeps a post sent when an upload that stalled before Android rebuilt the app fails afterwards', async () => {
  await openForm();
  await fillForm();
  let timeOut;
  jest.spyOn(app.community, 'createPost').mockReturnValueOnce(new Promise((_resolve, reject) => (timeOut = reject)));
  await postAndWait('Pending');
  await waitFor(() => expect(app.community.createPost).toHaveBeenCalled());
  await app.restart('/community');
  await screen.findByText('Sent');

  await act(async () => timeOut(new Error('No answer')));
  await app.restart('/community');
  expect(await app.sqlite.getAllAsync('SELECT sync_state FROM own_posts', [])).toEqual([{ sync_state: 'sent' }]);
});

it('names what keeps a post back, and cuts nothing', async () => {
  await openForm();
  await press('Post');
  expect(screen.getByText('Add a photo first.')).toBeOnTheScreen();

  await fillForm('🦟'.repeat(281));
  await press('Post');
  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  await type('🦟'.repeat(280));
  await postAndWait();
  expect(app.community.stored()).toMatchObject([{ caption: '🦟'.repeat(280) }]);
});

it('offers the settings when the camera is refused', async () => {
  await openForm();
  app.photos.outcomes.pick = 'camera_refused';
  await press('Take a photo');
  await press('Open settings');
  expect(app.system.openSettings).toHaveBeenCalled();
});

it('reopens the draft with its photo when Android ended the app behind the camera', async () => {
  await openForm();
  await type('Larvae in a tyre');
  app.photos.outcomes.recover = 'kept';
  await app.restart();

  expect(await screen.findByDisplayValue('Larvae in a tyre')).toBeOnTheScreen();
  await postAndWait();
  expect(app.community.stored()).toHaveLength(1);
});

it('does not offer a draft again when the app was killed right after queueing it, and sweeps stray photos', async () => {
  await openForm();
  await fillForm();
  const draft = await AsyncStorage.getItem('draft');
  await postAndWait();
  await AsyncStorage.setItem('draft', draft);
  await app.photos.pick('camera', 'stray');

  await app.restart('/posts/new');
  await waitFor(() => expect(app.photos.files.size).toBe(0));
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
});

it('keeps the photo of a draft that is posted while start-up is still looking for stray ones', async () => {
  await openForm();
  await fillForm();
  const kept = await app.photos.list();
  let finishListing;
  jest.spyOn(app.photos, 'list').mockReturnValueOnce(new Promise((resolve) => (finishListing = resolve)));
  await app.restart('/posts/new');
  await act(async () => app.system.setOnline(false));
  await postAndWait('Pending');

  await act(async () => finishListing(kept));
  await act(async () => app.system.setOnline(true));
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('keeps the form when the post cannot be saved', async () => {
  await openForm();
  await fillForm();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.sqlite, 'runAsync').mockRejectedValueOnce(new Error('disk full'));
  await press('Post');

  expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  await postAndWait();
  expect(app.community.stored()).toMatchObject([{ caption: 'Larvae in a tyre' }]);
});

it('shows why the server refused a post, and lets it be edited and retried', async () => {
  await openForm();
  await fillForm();
  const createPost = jest.spyOn(app.community, 'createPost');
  app.community.setTrouble({ refusal: 'profane_caption' });
  await postAndWait('The caption was refused. Please rephrase.');

  await press('Edit');
  await screen.findByDisplayValue('Larvae in a tyre');
  await type('Larvae in a wheel');
  app.community.setTrouble({ refusal: 'post_limit' });
  await postAndWait(/^You have reached the daily limit/);
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  app.community.setTrouble();
  await press('Retry');
  await screen.findByText('Sent');
  expect(app.community.stored()).toMatchObject([{ caption: 'Larvae in a wheel' }]);
  expect(createPost).toHaveBeenCalledTimes(3);
});
