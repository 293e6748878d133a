import type { Locator } from '@playwright/test';

import { cutOffServer } from '../phone';
import type { Speaker } from '../speaker';

export type Step = (speaker: Speaker) => Promise<unknown>;

/** As a screen reader does it: with no pointer, so there is no scrolling or ripple to wait for. */
const activate = (control: Locator) => control.first().dispatchEvent('click');

const choose =
  (role: 'button' | 'tab' | 'radio') =>
  (key: string): Step =>
  ({ find }) =>
    activate(find(role, key));

export const button = choose('button');
export const tab = choose('tab');
export const radio = choose('radio');

export const back = button('common.action.back');
export const close = button('common.action.close');
export const cancel = button('common.action.cancel');

/** Opens a record by words that its owner typed. */
export function record(name: string): Step {
  return ({ page }) => activate(page.getByRole('button', { name }));
}

export function type(key: string, text: string): Step {
  return ({ find }) => find('textbox', key).fill(text);
}

/** Waits for a part that is drawn after the rest of its screen. */
export function awaiting(...part: Parameters<Speaker['find']>): Step {
  return ({ find }) =>
    find(...part)
      .first()
      .waitFor();
}

export const firstForecastDay: Step = ({ find }) => activate(find('group', 'today.week.title').getByRole('button'));

/** The sightings are the last thing to reach a score. */
export const fullScore: Step = ({ page, nameOf }) => page.getByText(nameOf('today.factors.label.sightings')).first().waitFor();

export const leaveMicrophoneUnanswered: Step = ({ page }) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });

export const loseServer: Step = ({ page }) => cutOffServer(page);

export const followDeadLink: Step = ({ page }) =>
  page.evaluate(() => {
    history.pushState(null, '', '/no-such-page');
    dispatchEvent(new PopStateEvent('popstate'));
  });
