// The rules, worked out again with no code of the app's, for the steady weather and the hours that the walk uses.

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** The time-of-day factor in southern Ghana, which is on UTC. All year, each holds for half an hour at least. */
export const FACTOR_AT_HOUR = { 1: 1, 6: 1.2, 9: 1, 12: 0.7, 15: 1, 18: 1.2, 23: 1 };
export const HABITAT_FACTORS = { Urban: 0.5, Suburban: 0.8, Grassland: 1.2, Pasture: 1.3, Forest: 1.4 };

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
const utcMidnight = (time) => time - (time % DAY);

/** So many days after a UTC midnight's date, at that hour of the phone's clock. */
function phoneTime(midnight, days, hour) {
  const date = new Date(midnight);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + days, hour).getTime();
}

/** The phone's date, as a UTC midnight. */
export const phoneDay = (time) => utcMidnight(time - new Date(time).getTimezoneOffset() * 60_000);

export function createModel(home) {
  return {
    mode: 'mosquito',
    /** Home first. Each is `{ town, habitat }`. */
    places: [{ town: home, habitat: 'Suburban' }],
    isOn: { 'Weekly inspection': true, 'Check after rain': true, 'Larva countdown': true },
    pins: [],
    bites: [],
    outings: [],
    /** Everyone's. The user's own have a `state`. */
    posts: [],
    blocked: [],
    /** By town, the last weather that reached the phone. */
    weather: new Map(),
  };
}

function weatherScore(mode, habitat, { fetchedAt, tempC, rhPct, precipMm }, now) {
  const hoursKnown = Math.floor((now - utcMidnight(fetchedAt)) / HOUR) + 4 * 24;
  if (hoursKnown < 0 || hoursKnown >= 13 * 24) return null;
  if (mode === 'tick') {
    return 100 * clamp(Math.min((tempC - 5) / 10, (35 - tempC) / 8), 0, 1) * clamp(rhPct / 85, 0.3, 1) * HABITAT_FACTORS[habitat];
  }

  const warmth = clamp(Math.min((tempC - 10) / 16, (38 - tempC) / 8), 0, 1);
  const rain = precipMm >= 0.1 ? 0.8 : precipMm * Math.min(hoursKnown, 72) >= 5 ? 1.2 : 1;
  return 100 * warmth * clamp(rhPct / 80, 0.3, 1) * rain * (tempC >= 18 ? 1 : 0.4) * FACTOR_AT_HOUR[new Date(now).getUTCHours()];
}

/** One score, or none where there is no weather for the hour. */
export function scoreAt({ town, habitat }, { mode, pins, posts, blocked, weather }, now) {
  const base = weather.has(town) ? weatherScore(mode, habitat, weather.get(town), now) : null;
  if (base === null) return [];

  const here = (record) => record.town === town && record.mode === mode;
  const nearPins = pins.filter((pin) => here(pin) && pin.metres < 500 && pin.status === 'active');
  const oldest = now - (mode === 'tick' ? 30 : 7) * DAY;
  const isWanted = (post) => !post.unwanted && !blocked.includes(post.author);
  const seenPosts = posts.filter((post) => here(post) && (post.listed || post.state === 'sent') && isWanted(post) && post.upAt >= oldest);
  return [Math.min(100, Math.round(base) + Math.min(15, 5 * nearPins.length) + Math.min(10, 3 * seenPosts.length))];
}

/** The place cards' scores, then the gauge's. */
export function expectedScores(model, now) {
  const cards = model.places.length > 1 ? model.places : [];
  return [...cards, model.places[0]].flatMap((place) => scoreAt(place, model, now));
}

/** When the count of a pin that starts now reminds: two days before zero, and at zero. */
export function larvaTimes({ mode, town }, { weather }, now) {
  const { fetchedAt = -Infinity, tempC } = weather.get(town) ?? {};
  const daysOld = (utcMidnight(now) - utcMidnight(fetchedAt)) / DAY;
  const days = daysOld >= -20 && daysOld <= 8 && tempC < 25 ? (tempC < 20 ? 14 : 10) : 7;
  return mode === 'tick' ? [] : [days - 2, days].map((ahead) => new Date(now).setDate(new Date(now).getDate() + ahead));
}

export function expectedReminders({ places, isOn, pins, bites, outings, weather }, now) {
  const days = (count) => Array.from({ length: count }, (_, index) => index + 1);
  const homeWeather = weather.get(places[0].town);
  const isWet = isOn['Check after rain'] && homeWeather?.precipMm * 24 >= 5;
  const timesOf = (pin) => (pin.startedAt < now + DAY ? pin.times : pin.times.map(() => phoneTime(phoneDay(now), 0, 0)));
  const dayZeroOf = ({ day }) => (day > phoneDay(now) + DAY ? phoneDay(now) - DAY : day);
  const counts = pins.filter((pin) => isOn['Larva countdown'] && pin.status === 'active').flatMap(timesOf);
  const nextNines = [0, ...days(7)].map((day) => phoneTime(phoneDay(now), day, 9)).filter((time) => time > now);

  const timesByType = {
    weekly: isOn['Weekly inspection'] ? [nextNines.find((time) => new Date(time).getDay() === 6)] : [],
    after_rain: isWet ? days(23).map((day) => phoneTime(utcMidnight(homeWeather.fetchedAt), day - 14, 8)) : [],
    larva: counts.filter((time) => !counts.some((other) => other < time && phoneDay(other) === phoneDay(time))),
    symptom: bites.flatMap((bite) => (bite.closed ? [] : days(30).map((day) => phoneTime(dayZeroOf(bite), day, 9)))),
    body_check: outings.flatMap(({ day }) => [phoneTime(day, 0, 19), phoneTime(day, 1, 8)]),
  };

  return Object.entries(timesByType)
    .flatMap(([type, times]) => [...new Set(times)].filter((time) => time > now).map((time) => ({ type, time })))
    .sort((a, b) => a.time - b.time)
    .slice(0, 60)
    .map(({ type, time }) => `${type} ${new Date(time).toISOString()}`);
}

/** What becomes of the user's posts, given time for every retry. */
export function settleOutbox({ posts }, network) {
  if (network === 'offline') return;
  const arrives = network === 'good' || network === 'losing replies';

  for (const post of posts) {
    if (post.state === 'deleted' && arrives) post.isUp = false;
    if (post.state === 'pending') Object.assign(post, { state: network === 'good' ? 'sent' : 'failed', isUp: post.isUp || arrives });
  }
}
