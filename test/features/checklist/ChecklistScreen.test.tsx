import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { checklistTable } from '@/shared/storage/checklist';
import { controlForeground } from '@test/support/foreground';
import { renderApp } from '@test/support/renderApp';

const comeBackAfter = controlForeground();
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

function openChecklist(tickedIds = []) {
  const doneAt = new Date(Date.now() - 6 * DAY_MS).toISOString();
  return renderApp({ path: '/checklist', records: [put(checklistTable, ...tickedIds.map((id) => ({ id, doneAt })))] });
}

test('"Reset weekly" leaves lasting fixes and the other mode alone', async () => {
  const { sqlite } = await openChecklist(['saucers', 'gutters', 'tires', 'shower']);
  await press('button', 'Reset weekly');

  expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  expect(await sqlite.getAllAsync('SELECT id FROM checklist ORDER BY id', [])).toEqual([{ id: 'shower' }, { id: 'tires' }]);
});

test('undoing a reset brings items back as old as they were, so they still lapse on their seventh day', async () => {
  await openChecklist(['saucers', 'gutters', 'tires']);
  await press('button', 'Reset weekly');
  await screen.findByText('Weekly items cleared');
  await press('button', 'Undo');
  await screen.findByText('3 of 12');

  await comeBackAfter(DAY_MS);
  expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
});

test('a tick shows before it is saved, and is taken back with a message if the save fails', async () => {
  const { sqlite } = await openChecklist();
  let fail;
  jest.spyOn(sqlite, 'runAsync').mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));

  await press('checkbox', 'Gutters');
  expect(screen.getByRole('checkbox', { name: 'Gutters' })).toBeChecked();

  await act(async () => fail(new Error('disk full')));
  await screen.findByText(/could not be saved/);
  expect(screen.getByRole('checkbox', { name: 'Gutters' })).not.toBeChecked();
});
