import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

test('a plate is spoken as a drawing, and gives its species, scale and marks as real text', async () => {
  await renderApp({ path: '/guide/hyalomma' });

  expect(await screen.findByRole('img', { name: 'Drawing of a dark tick with long, ringed orange legs.' })).toHaveTextContent(/1 mm/);
  expect(screen.getByText(/^Drawing of an unfed female Hyalomma marginatum/)).toBeOnTheScreen();
  expect(screen.getByText('Long legs with pale rings')).toBeOnTheScreen();
});
