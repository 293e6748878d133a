import { act } from '@testing-library/react-native';

import { aDevice, aPostIn } from '@test/support/posts';

import { DAY, HABITAT_FACTORS, larvaTimes, phoneDay, settleOutbox } from './model';
import { NETWORKS, TOWNS } from './world';
import { fillBite, fillHome, fillPin, fillPlace, fillPost, flip, open, tap, tapBeside, wait } from '../support/user';

const METRES_PER_DEGREE = 111_195;
const NEIGHBOURS = [aDevice(), aDevice(), aDevice(), aDevice()];

const without = (items, isGone) => items.filter((item) => !isGone(item));
const freeTowns = ({ places }) => without(TOWNS, (town) => places.some((place) => place.town === town));
const pinsThatAre = (status) => (model) => model.pins.filter((pin) => pin.status === status);
const ownPosts =
  (...states) =>
  (model) =>
    model.posts.filter(({ state }) => states.includes(state));
const othersPosts = ({ posts, blocked }) =>
  posts.filter(({ author, listed, unwanted }) => author && listed && !unwanted && !blocked.includes(author));

/** The walk tells records apart by the text that it typed into them. */
async function openRecord(app, table, text) {
  const { id } = (await app.rows(table)).find((row) => (row.notes ?? row.name) === text);
  await open(`/${table}/${id}`);
}

async function startCount(model, pin, button) {
  Object.assign(pin, { status: 'active', startedAt: Date.now(), times: larvaTimes(pin, model, Date.now()) });
  await tap(button);
}

function leaveTown(model, town) {
  model.weather.delete(town);
  for (const post of model.posts) if (post.town === town) post.listed = false;
}

/** Each move is done to the app and to the model. `on` gives what it can be done to just now. */
export const MOVES = {
  'switch mode': {
    weight: 3,
    async run({ model }) {
      model.mode = model.mode === 'tick' ? 'mosquito' : 'tick';
      await tap(model.mode === 'tick' ? 'Tick' : 'Mosquito');
    },
  },
  'change habitat': {
    on: () => Object.keys(HABITAT_FACTORS),
    async run(
      {
        model: {
          places: [home],
        },
      },
      habitat,
    ) {
      await open('/settings');
      await tap(home.habitat, habitat);
      home.habitat = habitat;
    },
  },
  'toggle reminder': {
    on: ({ isOn }) => Object.keys(isOn),
    async run({ model: { isOn } }, name) {
      isOn[name] = !isOn[name];
      await open('/settings/reminders');
      await flip(name, isOn[name]);
    },
  },

  'add pin': {
    weight: 3,
    on: () => [40, 490, 510],
    async run({ app, model, text }, metres) {
      const pin = { text, metres, mode: model.mode, town: model.places[0].town };
      await fillPin(app, { lat: pin.town.lat + metres / METRES_PER_DEGREE, lon: pin.town.lon, notes: text });
      await startCount(model, pin, 'Save');
      model.pins.push(pin);
    },
  },
  'empty pin': {
    weight: 2,
    on: pinsThatAre('active'),
    async run({ app, model }, pin) {
      await openRecord(app, 'pins', pin.text);
      await startCount(model, pin, pin.mode === 'tick' ? 'Checked' : 'Emptied/checked');
    },
  },
  'resolve or reopen pin': {
    on: ({ pins }) => pins,
    async run({ app, model }, pin) {
      await openRecord(app, 'pins', pin.text);
      if (pin.status === 'resolved') return startCount(model, pin, 'Reopen');
      await tap('Removed for good');
      pin.status = 'resolved';
    },
  },
  'delete pin': {
    on: ({ pins }) => pins,
    async run({ app, model, pick }, pin) {
      await openRecord(app, 'pins', pin.text);
      await tap('Delete');
      if (pick([true, false, false])) await tap('Undo');
      else model.pins = without(model.pins, (each) => each === pin);
    },
  },

  'log bite': {
    async run({ model, text }) {
      await fillBite(text);
      await tap('Yesterday', 'Save');
      model.bites.push({ text, day: phoneDay(Date.now()) - DAY, closed: false });
    },
  },
  'close or reopen bite': {
    on: ({ bites }) => bites.slice(-2),
    async run({ app }, bite) {
      await openRecord(app, 'bites', bite.text);
      await tap(bite.closed ? 'Reopen' : 'Close this bite');
      bite.closed = !bite.closed;
    },
  },

  'move home': {
    on: freeTowns,
    async run({ model }, town) {
      await fillHome(town);
      await tap('Set as home');
      leaveTown(model, model.places[0].town);
      model.places[0].town = town;
    },
  },
  'add place': {
    on: freeTowns,
    async run({ model }, town) {
      await fillPlace(town);
      await tap('Save');
      model.places.push({ town, habitat: 'Forest' });
    },
  },
  'delete place': {
    on: ({ places }) => places.slice(1),
    async run({ app, model }, place) {
      await openRecord(app, 'places', place.town.name);
      await tap('Delete place', 'Delete');
      leaveTown(model, place.town);
      model.places = without(model.places, (each) => each === place);
      model.outings = without(model.outings, (outing) => outing.place === place);
    },
  },
  'plan outing': {
    async run({ model }) {
      const place = model.places[1] ?? model.places[0];
      await open('/outings/new');
      await tap('Save outing');
      const today = model.weather.has(place.town) ? Date.now() - (Date.now() % DAY) : phoneDay(Date.now());
      model.outings.push({ place, day: today + DAY });
    },
  },

  'write post': {
    weight: 2,
    async run({ model, text }) {
      await fillPost(text);
      model.posts.push({ text, mode: model.mode, town: model.places[0].town, state: 'pending', isUp: false });
      await tap('Post');
    },
  },
  'retry post': {
    weight: 2,
    on: (model) =>
      ownPosts(
        'pending',
        'failed',
      )(model)
        .slice(-1)
        .filter(({ state }) => state === 'failed'),
    async run(_world, post) {
      await open('/posts/mine');
      await tapBeside(post.text, 'Retry');
      post.state = 'pending';
    },
  },
  'discard post': {
    on: (model) => ownPosts('pending', 'failed')(model).slice(-1),
    async run(_world, post) {
      await open('/posts/mine');
      await tapBeside(post.text, 'Discard');
      await tap('Discard');
      Object.assign(post, { state: 'deleted', unwanted: true });
    },
  },
  'delete post': {
    on: ownPosts('sent'),
    async run(_world, post) {
      await open(`/posts/${post.id}`);
      await tap('Delete', 'Delete');
      Object.assign(post, { state: 'deleted', unwanted: true });
    },
  },
  'neighbour posts': {
    weight: 3,
    on: () => NEIGHBOURS,
    async run({ app, model, text, network }, author) {
      const {
        mode,
        places: [{ town }],
      } = model;
      app.community.setTrouble();
      await app.community.createPost(aPostIn({ district: town.name, cell: town.cell, mode }, { caption: text }), author);
      app.community.setTrouble(NETWORKS[network]);
      model.posts.push({ text, mode, town, author, isUp: true });
      await tap('Refresh weather');
      if (network === 'good') expect(model.posts.at(-1).listed).toBe(true);
    },
  },
  'hide, report or block': {
    on: (model) => othersPosts(model).slice(-1),
    async run({ model, pick }, post) {
      await open(`/posts/${post.id}`);
      const choice = pick(['Hide', 'Report', 'Block']);
      await tap('Post options', choice);
      post.unwanted = true;
      if (choice === 'Block') model.blocked.push(post.author);
    },
  },

  'network changes': {
    weight: 4,
    on: (_model, { network }) => (network === 'good' ? Object.keys(NETWORKS).slice(1) : ['good']),
    run: ({ setNetwork }, network) => act(async () => setNetwork(network)),
  },
  'write post in a passing fault': {
    weight: 2,
    on: () => Object.keys(NETWORKS).slice(1),
    async run(world, fault) {
      await act(async () => world.setNetwork(fault));
      await MOVES['write post'].run(world);
      await wait(50_000, 5);
      settleOutbox(world.model, fault);
      await act(async () => world.setNetwork('good'));
    },
  },
  'clock moves a month': {
    on: (_model, { clockError }) => (clockError ? [] : [-30 * DAY, 30 * DAY]),
    run: ({ setClockError }, error) => setClockError(error),
  },
  'phone restarts': {
    weight: 2,
    run({ app }) {
      app.notifier.scheduled = [];
      return app.restart();
    },
  },
  'disk is full': {
    async run({ app, model }) {
      await fillPin(app, { ...model.places[0].town, notes: '' });
      await app.sqlite.execAsync('PRAGMA query_only = ON');
      await tap('Save', 'Close');
      await app.sqlite.execAsync('PRAGMA query_only = OFF');
    },
  },
};
