import { GENERA } from '@/features/guide/genera';

import { CHILD, FOREST } from './records';
import {
  awaiting,
  back,
  button,
  cancel,
  close,
  firstForecastDay,
  followDeadLink,
  fullScore,
  leaveMicrophoneUnanswered,
  loseServer,
  radio,
  record,
  tab,
  type,
  type Step,
} from './steps';

export type Stop = {
  name: string;
  /** Its file in app/. First launch has none, and a sheet or a dialog lies over one. */
  route?: string;
  isOverlay?: boolean;
  /** The way here from the stop before. */
  steps: Step[];
};

const welcome = (name: string, ...steps: Step[]): Stop => ({ name, steps });
const screen = (name: string, route: string, ...steps: Step[]): Stop => ({ name, route, steps });
const overlay = (name: string, ...steps: Step[]): Stop => ({ name, isOverlay: true, steps });

const entries = (genera: readonly string[]) => genera.map((genus) => screen(genus, 'guide/[genus]', back, record(genus)));

const discard = button('common.discard.confirm');
const edit = button('common.action.edit');

/** Every screen, sheet and dialog, in the order of one walk through the running app. */
export const STOPS: Stop[] = [
  welcome('Welcome', awaiting('button', 'welcome.next')),
  overlay('Language', button('common.language')),
  welcome('Welcome, habitat', close, button('welcome.next')),
  welcome('Welcome, location', button('welcome.next')),
  welcome('Welcome, map', button('welcome.location.pick')),

  screen('Today, mosquitoes', '(tabs)/index', back, button('welcome.location.useMine'), fullScore),
  screen('A day', 'day/[date]', firstForecastDay),
  screen('First aid, mosquitoes', 'first-aid/mosquito', back, button('firstAid.mosquito.title')),
  screen('Plan an outing', 'outings/new', back, button('places.outing.plan')),
  screen('An outing', 'outings/[id]/index', back, record(FOREST.name)),
  screen('Body check', 'outings/[id]/body-check', button('places.bodyCheck.title')),
  screen('Places', 'places/index', back, back, button('places.manage')),
  screen('New place', 'places/new', button('places.add')),
  screen('A place', 'places/[id]', back, record(FOREST.name)),
  overlay('Delete a place', button('places.delete.action')),

  screen('Bite Log', 'bites/index', cancel, back, back, button('bites.title')),
  screen('New bite', 'bites/new', button('bites.log'), type('bites.field.notes', 'After the picnic')),
  overlay('Discard changes', back),
  screen('A bite', 'bites/[id]/index', discard, record(CHILD)),
  overlay('Delete a bite', button('common.action.delete')),
  screen('Edit a bite', 'bites/[id]/edit', cancel, edit),
  screen('Bite summary', 'bites/[id]/summary', back, button('bites.summary.title')),

  screen('Map, mosquitoes', '(tabs)/map', back, back, back, tab('common.tabs.map')),
  overlay('New water pin', button('map.pinCentre')),
  overlay('Reminder question', button('common.action.save')),
  screen('Map, drawer', '(tabs)/map', button('reminders.permission.later'), button('map.mosquito.title')),
  screen('A pin', 'pins/[id]', button('map.kind.tire')),
  overlay('Edit a pin', edit),
  screen('Checklist, mosquitoes', '(tabs)/checklist', close, back, tab('common.tabs.checklist')),

  screen('Community', '(tabs)/community', tab('common.tabs.community'), awaiting('button', 'community.menu.title')),
  overlay('Post options', button('community.menu.title')),
  screen('A post', 'posts/[id]', close, record('Striped legs')),
  screen('Community rules', 'posts/new', back, button('community.form.title')),
  screen('New post', 'posts/new', button('community.rules.accept')),
  screen('My posts', 'posts/mine', back, button('community.mine.title')),
  overlay('Delete a post', discard),

  screen('Guide, mosquitoes', '(tabs)/guide', cancel, back, tab('common.tabs.guide')),
  screen('Compare mosquitoes', 'guide/compare', button('guide.compare.title')),
  ...entries(GENERA.mosquito),
  screen('Listen, refused', 'listen', back, button('listen.title'), awaiting('heading', 'listen.denied.title')),
  screen('Listen', 'listen', back, leaveMicrophoneUnanswered, button('listen.title'), awaiting('button', 'listen.start')),

  screen('Guide, ticks', '(tabs)/guide', back, radio('common.mode.tick')),
  screen('Compare ticks', 'guide/compare', button('guide.compare.title')),
  ...entries(GENERA.tick),
  screen('Checklist, ticks', '(tabs)/checklist', back, tab('common.tabs.checklist')),
  screen('Map, empty', '(tabs)/map', tab('common.tabs.map')),
  overlay('New terrain pin', button('map.pinCentre')),
  screen('Today, ticks', '(tabs)/index', close, tab('common.tabs.today'), fullScore),
  screen('First aid, ticks', 'first-aid/tick', button('firstAid.tick.title')),

  screen('Settings', 'settings/index', back, button('common.settings')),
  overlay('Habitat', button('common.habitat.label')),
  screen('Reminders', 'settings/reminders', close, button('settings.more.reminders')),
  overlay('Reminder day', button('reminders.settings.day')),
  overlay('Reminder time', close, button('reminders.settings.time')),
  screen('Move home', 'settings/home', close, back, button('settings.places.moveHome')),
  screen('Blocked authors', 'settings/blocked', back, button('settings.more.blocked')),
  screen('About', 'settings/about', back, button('settings.about.title')),
  overlay('Delete all data', back, button('settings.wipe.button')),
  overlay('Delete all data, offline', loseServer, button('settings.wipe.confirm'), awaiting('dialog', 'settings.wipe.unreachable.title')),
  screen(
    'No such page',
    '+not-found',
    button('settings.wipe.unreachable.cancel'),
    followDeadLink,
    awaiting('heading', 'shell.missing.title'),
  ),
];
