import { DAY, HABITAT_FACTORS, larvaTimes, phoneDay, scoreAt } from './model';
import { TOWNS } from './world';
import { fillBite, fillHome, fillPin, fillPlace, flip, open, tap } from '../support/user';

const METRES_PER_DEGREE = 111_195;

const without = (items, isGone) => items.filter((item) => !isGone(item));
const freeTowns = ({ places }) => without(TOWNS, (town) => places.some((place) => place.town === town));

/** The pins that the gauge counts, while it has room to show a change. */
function pinsInView(model) {
  const [home] = model.places;
  const [score = 100] = scoreAt(home, model, Date.now());
  return model.pins.filter((pin) => score < 100 && pin.mode === model.mode && pin.town === home.town && pin.metres < 500);
}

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

export const RECORD_MOVES = {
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
    on: ({ pins }) => pins.filter(({ status }) => status === 'active'),
    async run({ app, model }, pin) {
      await openRecord(app, 'pins', pin.text);
      await startCount(model, pin, pin.mode === 'tick' ? 'Checked' : 'Emptied/checked');
    },
  },
  'resolve or reopen pin': {
    on: pinsInView,
    async run({ app, model }, pin) {
      await openRecord(app, 'pins', pin.text);
      if (pin.status === 'resolved') return startCount(model, pin, 'Reopen');
      await tap('Removed for good');
      pin.status = 'resolved';
    },
  },
  'delete pin': {
    on: pinsInView,
    async run({ app, model, pick }, pin) {
      await openRecord(app, 'pins', pin.text);
      await tap('Delete');
      if (pick([true, false, false])) await tap('Undo');
      else model.pins = without(model.pins, (each) => each === pin);
    },
  },

  'log bite': {
    weight: 2,
    async run({ model, text }) {
      await fillBite(text);
      await tap('Yesterday', 'Save');
      model.bites.push({ text, day: phoneDay(Date.now()) - DAY, closed: false });
    },
  },
  'close or reopen bite': {
    on: ({ bites }) => bites.filter(({ day }) => day + 29 * DAY > Date.now()),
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
};
