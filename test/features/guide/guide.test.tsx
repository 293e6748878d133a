import { act, fireEvent, screen } from '@testing-library/react-native';

import { ENTRIES } from '@/features/guide/entries';
import { GENERA, GENUS_NAMES } from '@/features/guide/genera';
import { renderApp } from '@test/support/renderApp';

// What `npm run guide:photos` writes for a list of one photo.
jest.mock('@assets/guide/photos.generated', () => ({
  GUIDE_PHOTOS: [
    {
      genus: 'culex',
      species: 'Culex pipiens',
      image: { uri: 'culex-1.jpg' },
      width: 3,
      height: 2,
      author: 'Ana (CDC)',
      licence: 'CC BY 4.0',
      pageUrl: 'https://photos.example/culex',
    },
  ],
}));

const tap = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const pictureNames = () => screen.getAllByRole('img').map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

test.each(['mosquito', 'tick'])('every %s entry opens from the guide, whole, with sources that open', async (mode) => {
  const { system } = await renderApp({ path: '/guide', settings: { mode } });

  for (const genus of GENERA[mode]) {
    await tap('button', new RegExp(GENUS_NAMES[genus]));
    expect(pictureNames()).toContainEqual(expect.stringMatching(/^Drawing/));
    for (const name of ['Identification', 'Diseases', 'Habitat', 'Prevention', 'Sources']) {
      expect(screen.getByRole('heading', { name })).toBeVisible();
    }
    expect(screen.queryByText(/^guide\./)).toBeNull();

    const [{ title, url }] = ENTRIES[genus].sources;
    await tap('link', new RegExp(`^${title}`));
    expect(system.openLink).toHaveBeenLastCalledWith(url);
    expect(new URL(url).hostname).toMatch(/(who\.int|cdc\.gov|ecdc\.europa\.eu)$/);
    await tap('button', 'Back');
  }
});

test('a photo comes before the plate, and its credit opens its page', async () => {
  const { system } = await renderApp({ path: '/guide/culex' });
  expect(pictureNames()).toEqual(['Photo of Culex pipiens', expect.stringMatching(/^Drawing/)]);

  await tap('link', /Photo: Ana \(CDC\), CC BY 4\.0/);
  expect(system.openLink).toHaveBeenCalledWith('https://photos.example/culex');
});

test('Latin names and credits are isolated in right-to-left text', async () => {
  await renderApp({ path: '/guide/culex', settings: { locale: 'ar' } });
  expect(screen.getAllByText('\u2068Culex pipiens\u2069')[0]).toBeVisible();
  expect(screen.getByText(/\u2068Ana \(CDC\)\u2069/)).toBeVisible();
});

test('a source that no browser opens says so', async () => {
  const { system } = await renderApp({ path: '/guide/Ixodes' });
  system.openLink.mockRejectedValue(new Error('No activity found'));
  await tap('link', /^Lyme disease/);
  expect(await screen.findByText('No browser could open that page.')).toBeOnTheScreen();
});

test('a link to an unknown entry leads to the guide', async () => {
  await renderApp({ path: '/guide/constructor' });
  expect(await screen.findByRole('heading', { name: 'Field guide' })).toBeVisible();
});
