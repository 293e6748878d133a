import type { Point } from '@stillgrass/contract/point';

import { respellCoordinates } from './coordinateSpelling';

/** Room for the longest links that map sites share. */
const LONGEST_TEXT = 2000;

export type CoordinateProblem =
  'tooLong' | 'link' | 'oneNumber' | 'commas' | 'dash' | 'compass' | 'minutes' | 'latitude' | 'longitude' | 'unreadable';

export type CoordinateReading = { point: Point } | { problem: CoordinateProblem };

/** `parts` is degrees, then any minutes and seconds. */
type Angle = { parts: number[]; isNegative: boolean; compass: string };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(
  `^([NSEWO]?) ?([+-]?) ?(${NUMBER})(?:(?: ?[°:] ?| )(${NUMBER})(?:(?: ?[':] ?| )(${NUMBER}) ?"?| ?'?)| ?°?) ?([NSEWO]?)$`,
);

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${DECIMAL} ?,[ +]?${DECIMAL}`;

/** A link's marked place comes before the centre of its view. Yandex alone puts the longitude first. */
const LINK_FORMS = [
  { pattern: `yandex\\..*[?&](?:pt|(?:whatshere|poi)(?:%5B|\\[)point(?:%5D|]))=${PAIR}`, isLonFirst: true },
  { pattern: `yandex\\..*[?&]ll=${PAIR}`, isLonFirst: true },
  // Google lists the places that were searched for before the one that was chosen.
  { pattern: `^.*!3d${DECIMAL}!4d${DECIMAL}` },
  { pattern: `[?&]m?lat=${DECIMAL}&m?lon=${DECIMAL}` },
  { pattern: `[?&](?:q|query|ll|coordinate|destination)=${PAIR}(?![\\d.,])` },
  { pattern: `/(?:@|place/|search/)${PAIR}` },
  { pattern: `#map=[\\d.]+/${DECIMAL}/${DECIMAL}` },
  // `geo:0,0?q=…` is how Android spells a search, and names no point.
  { pattern: `^geo: ?(?![0.]+,[0.]+\\?q=)${PAIR}(?:,[-\\d.]+)?(?:[;?]|$)` },
];

/**
 * Reads coordinates as people paste them. It never guesses: text with two meanings gets a problem that names the cause.
 * Null means that the text is no attempt at coordinates, such as a town or a postcode.
 */
export function readCoordinates(pasted: string): CoordinateReading | null {
  if (pasted.length > LONGEST_TEXT) return { problem: 'tooLong' };
  const spelled = respellCoordinates(pasted);
  if (/^geo:|https?:\/\/|\.[a-z]{2,}\//i.test(spelled)) return readLink(spelled);

  const text = withoutLabels(withoutWrapping(spelled).toUpperCase());
  const isPostcode = /^\d+(-\d+)?$|^[NSEW]{1,2}\d{1,2}(?: \d[NSEW]{2})?$|^\d{3} \d{2,3}$/.test(text);
  if (/\d/.test(text) && !/[^\dNSEWO°'":.,;/+ -]/.test(text) && !isPostcode) return readPair(text);

  // Coordinates among words that we can't read are no name, and must not reach the geocoder.
  if (/^[\d.,]+ ?°.*\d ?°/.test(text)) return { problem: 'compass' };
  return /\d[.,]\d+\D+\d+[.,]\d/.test(text) ? { problem: 'unreadable' } : null;
}

/** Five decimals are about a metre. It reads back through `readCoordinates`, and other apps take it too. */
export function writeCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function readLink(link: string): CoordinateReading {
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  for (const { pattern, isLonFirst } of LINK_FORMS) {
    const [, first, second] = new RegExp(pattern, 'i').exec(text) ?? [];
    if (first && second) return isLonFirst ? withinRange(Number(second), Number(first)) : withinRange(Number(first), Number(second));
  }
  return { problem: 'link' };
}

/** Brackets and quotes come along from chats, code and spreadsheet cells. */
function withoutWrapping(text: string): string {
  return text.replace(/^[([{"'` ]+|[)\]}"`,;. ]+$/g, '').replace(/" ?[,;] ?"(?=-?\d)/, ';');
}

/** `LNG: 11.5, LAT: 48.1` becomes `48.1;11.5`. */
function withoutLabels(text: string): string {
  const valueOf = (label: string) => new RegExp(`\\b(?:${label})[ ":=.]*([^L]+?)[ ,;/"]*(?:L|$)`).exec(text)?.[1];
  const [lat, lon] = [valueOf('LATITUDE?|LAT'), valueOf('LONGITUDE?|LONG|LON|LNG')];
  return lat && lon ? `${lat};${lon}` : text;
}

/** A comma or a space can lie between the two angles or inside one, so every cut is tried, and exactly one must work. */
function readPair(text: string): CoordinateReading {
  if (/[\d°](?:-| - )/.test(text)) return { problem: 'dash' };
  if (readAngle(text)) return { problem: 'oneNumber' };

  const cuts = new Map<string, [Angle, Angle]>();
  for (const { 0: gap, index } of text.matchAll(/ ?[,;/] ?| - | |(?=[NSEWO])|(?<=[NSEWO°'"])/g)) {
    const [first, second] = [readAngle(text.slice(0, index)), readAngle(text.slice(index + gap.length))];
    if (first && second) cuts.set(JSON.stringify([first, second]), [first, second]);
  }

  const [only, another] = [...cuts.values()];
  if (!only) return { problem: 'unreadable' };
  if (another) return { problem: /[NSEWO]/.test(text) ? 'compass' : 'commas' };
  return pointFrom(...only);
}

function readAngle(text: string): Angle | null {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  if (!degrees || (before && after)) return null;

  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const compass = before || after || '';
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  // With no mark and no compass point, `48 11` is two angles and not 48° 11′.
  const hasBareMinutes = parts.length > 1 && !compass && !/[':]/.test(text);
  if (hasInnerFraction || hasBareMinutes) return null;
  return { parts: parts.map((part) => Number(part.replace(',', '.'))), isNegative: sign === '-', compass };
}

function pointFrom(first: Angle, second: Angle): CoordinateReading {
  const [lat, lon] = /[EW]/.test(first.compass) ? [second, first] : [first, second];
  // O is refused: it is east in German, and west in Spanish, French and Portuguese.
  const isCompassClear = /^([NS][EW])?$/.test(lat.compass + lon.compass) && ![lat, lon].some((angle) => angle.compass && angle.isNegative);
  if (!isCompassClear) return { problem: 'compass' };
  if ([lat, lon].some(({ parts }) => parts.slice(1).some((part) => part >= 60))) return { problem: 'minutes' };
  return withinRange(degreesOf(lat), degreesOf(lon));
}

function degreesOf({ parts, isNegative, compass }: Angle): number {
  const size = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  return isNegative || /[SW]/.test(compass) ? 0 - size : size;
}

function withinRange(lat: number, lon: number): CoordinateReading {
  if (Math.abs(lat) > 90) return { problem: 'latitude' };
  if (Math.abs(lon) > 180) return { problem: 'longitude' };
  return { point: { lat, lon } };
}
