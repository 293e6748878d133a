import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addDays, phoneDateAt } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { bitesTable } from '@/shared/storage/bites';
import { aBite } from '@test/support/bites';
import { controlForeground } from '@test/support/foreground';
import { renderApp } from '@test/support/renderApp';

controlForeground();

const WARNING = 'Go to the nearest health facility';
const daysAgo = (days) => addDays(phoneDateAt(new Date()), -days);
const tap = (...controls) => act(async () => controls.forEach((control) => fireEvent.press(control)));
const press = async (role, name) => tap(await screen.findByRole(role, { name }));
const ticked = (name) => screen.findByRole('checkbox', { name, checked: true });
const openBite = (changes = {}) =>
  renderApp({ path: '/bites/bite-1', records: [put(bitesTable, aBite({ bittenAt: daysAgo(3), ...changes }))] });

function fillTheDisk({ sqlite }) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  return jest.spyOn(sqlite, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
}

describe('the watch', () => {
  test('two symptoms ticked at once are both saved, and the warning is spoken', async () => {
    const app = await openBite();
    const boxes = await screen.findAllByRole('checkbox', { name: /Fever|Weakness/ });
    await tap(...boxes);
    await ticked('Weakness');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining(WARNING));

    await app.restart('/bites/bite-1');
    expect(await ticked('Fever')).toBeOnTheScreen();
    expect(await ticked('Weakness')).toBeOnTheScreen();
  });

  test('bleeding gets emergency wording even when it cannot be saved', async () => {
    fillTheDisk(await openBite());
    await press('checkbox', 'Bleeding');
    expect(await screen.findByText('Get emergency care now')).toBeOnTheScreen();
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('"No symptoms" cannot erase a symptom of the same day', async () => {
    await openBite({ symptomLog: [{ date: daysAgo(0), symptoms: ['fever'] }] });
    expect(await screen.findByRole('checkbox', { name: 'No symptoms' })).toBeDisabled();

    await press('checkbox', 'Fever');
    expect(await screen.findByRole('checkbox', { name: 'No symptoms', disabled: false })).toBeOnTheScreen();
  });

  test('a missed day is filled in from the calendar', async () => {
    await openBite();
    await tap((await screen.findAllByRole('radio', { name: /Not recorded/ }))[1]);
    await press('checkbox', 'No symptoms');
    await ticked('No symptoms');
    await press('button', 'Show a health worker');
    expect(await screen.findByText('Day 1')).toBeOnTheScreen();
    expect(screen.getByText('Days 2 to 3')).toBeOnTheScreen();
  });

  test('day 30 says that a rash can still come', async () => {
    await openBite({ bittenAt: daysAgo(30) });
    expect(await screen.findByText(/rash can still appear/)).toBeOnTheScreen();
  });

  test('a bite keeps its warning when closed, and can be reopened and deleted', async () => {
    const app = await openBite({ symptomLog: [{ date: daysAgo(1), symptoms: ['rash'] }] });
    await press('button', 'Close this bite');
    await screen.findByText('Closed');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    await press('button', 'Reopen');
    await screen.findByText('Close this bite');

    await press('button', 'Delete');
    await tap(within(await screen.findByLabelText('Delete this bite?')).getByRole('button', { name: 'Delete' }));
    await screen.findByText('Feeling unwell?');
    await app.restart('/bites/bite-1');
    expect(await screen.findByText('This bite is no longer in the log')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test("moving the bite's date past a symptom keeps that record", async () => {
    await openBite({ symptomLog: [{ date: daysAgo(2), symptoms: ['fever'] }] });
    await press('button', 'Edit');
    await press('radio', 'Today');
    await press('button', 'Save');
    await tap((await screen.findAllByRole('button', { name: 'Show a health worker' }))[0]);
    expect(await screen.findByText('Before day 0')).toBeOnTheScreen();
    expect(screen.getByText('Fever')).toBeOnTheScreen();
  });

  test('the calendar turns back, but not into the future', async () => {
    await renderApp({ path: '/bites/new' });
    await press('radio', 'Other day');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    await press('button', 'Previous month');
    expect(screen.getByRole('button', { name: 'Next month' })).toBeEnabled();
  });

  test('a missing name and a failed save each say so and keep what was typed', async () => {
    const app = await renderApp({ path: '/bites/new' });
    await press('radio', 'Contact with livestock blood');
    await press('radio', 'Someone else');
    await press('button', 'Save');
    expect(await screen.findAllByText(/Enter a name/)).not.toEqual([]);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Ali');
    const fullDisk = fillTheDisk(app);
    await press('button', 'Save');
    await screen.findByText(/could not be saved/);

    fullDisk.mockRestore();
    await press('button', 'Save');
    expect(await screen.findByRole('heading', { name: 'Contact with livestock blood' })).toBeOnTheScreen();
    expect(screen.getByText('Ali')).toBeOnTheScreen();
  });
});
