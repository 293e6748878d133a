import { controlForeground } from '@test/support/foreground';
import { inTimeZone } from '@test/support/timeZone';

import { FAULT_MOVES } from './faultMoves';
import { DAY, expectedReminders, expectedScores, FACTOR_AT_HOUR, HOUR, settleOutbox } from './model';
import { POST_MOVES } from './postMoves';
import { RECORD_MOVES } from './recordMoves';
import { createWorld, TOWNS } from './world';
import { savedKeys, scoresShown, startApp } from '../support/phone';
import { openTab, wait } from '../support/user';

/** Each move is done to the app and to the model. `on` gives what it can be done to just now. */
const MOVES = { ...RECORD_MOVES, ...POST_MOVES, ...FAULT_MOVES };

const SEEDS = (process.env.WALK_SEEDS ?? '1').split(',');
const VISITS = 12;
const MOVES_PER_VISIT = 4;
const MINUTE = 60_000;

const comeBackAfter = controlForeground();
const sorted = (items, describe) => items.map(describe).sort();

/** Returns to Today, leaves time for every retry, and holds the app against the model at the start of a minute. */
async function check({ app, model, network }, step) {
  await openTab('/');
  await wait(2 * MINUTE - (Date.now() % MINUTE) - 50_000, 1);
  await wait(50_000, 5);
  const now = Date.now();
  await wait();

  settleOutbox(model, network);
  const onServer = app.community.stored();
  for (const { id, caption, createdAt } of onServer) {
    Object.assign(
      model.posts.find(({ text }) => text === caption),
      { id, upAt: Date.parse(createdAt) },
    );
  }
  const own = model.posts.filter(({ state }) => state && state !== 'deleted');

  expect({
    step,
    scores: scoresShown(),
    reminders: app.notifier.scheduled.map(({ subject, fireAt }) => `${subject.type} ${fireAt}`),
    pins: sorted(await app.rows('pins'), (row) => `${row.notes} ${row.status}`),
    bites: sorted(await app.rows('bites'), (row) => `${row.notes} ${Boolean(row.closed)}`),
    outbox: sorted(await app.rows('own_posts'), (row) => `${row.caption} ${row.sync_state}`),
    onServer: sorted(onServer, (post) => post.caption),
    photos: app.photos.files.size,
    savedForecasts: (await savedKeys(/weather/)).length,
  }).toEqual({
    step,
    scores: expectedScores(model, now),
    reminders: expectedReminders(model, now),
    pins: sorted(model.pins, (pin) => `${pin.text} ${pin.status}`),
    bites: sorted(model.bites, (bite) => `${bite.text} ${bite.closed}`),
    outbox: sorted(own, (post) => `${post.text} ${post.state}`),
    onServer: sorted(
      model.posts.filter((post) => post.isUp),
      (post) => post.text,
    ),
    photos: own.filter(({ state }) => state !== 'sent').length,
    savedForecasts: model.weather.size,
  });
}

async function walk(seed) {
  jest.setSystemTime(Date.parse('2027-03-01T09:00Z'));
  const world = await createWorld(seed);
  const { services, model, pick } = world;
  world.app = await startApp({ services, settings: { homeLat: TOWNS[0].lat, homeLon: TOWNS[0].lon, districtKey: null } });
  world.setClockError = (error, elapsed = 0) => {
    const jump = elapsed + error - world.clockError;
    world.clockError = error;
    return comeBackAfter(jump);
  };

  const deck = Object.entries(MOVES).flatMap(([name, { weight = 1, on = () => [null], run }]) => Array(weight).fill({ name, on, run }));
  const played = [];
  let hand = [];

  /** Moves are dealt like cards, untried ones first, so that even a short walk tries them all. */
  function draw() {
    const playable = () => hand.filter(({ on }) => on(model, world).length > 0);
    if (playable().length === 0) hand = [...hand, ...deck];
    const untried = playable().filter(({ name }) => !played.includes(name));
    return hand.splice(hand.indexOf(pick(untried.length > 0 ? untried : playable())), 1)[0];
  }

  for (let visit = 0; visit < VISITS; visit++) {
    for (let move = 0; move < MOVES_PER_VISIT; move++) {
      const { name, on, run } = draw();
      const text = `Step ${played.push(name)}.`;
      await run({ ...world, text }, pick(on(model, world)));
      await check(world, `${text} ${name}`);
    }

    const nextVisit = pick([2, 4, 7, 24]) * DAY + pick(Object.keys(FACTOR_AT_HOUR)) * HOUR - (Date.now() % DAY);
    await world.setClockError(0, nextVisit);
    await check(world, `coming back after step ${played.length}`);
    if (world.network === 'good') expect(Date.now() - model.weather.get(model.places[0].town).fetchedAt).toBeLessThan(3 * HOUR);
  }
  return played;
}

test.each(SEEDS)(
  'through season %s of actions and faults, the score, the reminders and the outbox agree with the records',
  async (seed) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    // A phone that is not on its home's clock, and goes on to summer time on the way.
    const played = await inTimeZone('Europe/Berlin', () => walk(seed));

    if (!process.env.WALK_SEEDS) expect(new Set(played)).toEqual(new Set(Object.keys(MOVES)));
  },
  300_000,
);
