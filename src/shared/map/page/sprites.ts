import { MODE_GLYPHS } from '@/shared/theme/modeGlyphs';
import type { Palette } from '@/shared/theme/tokens';

import { GLYPH_BOX, GLYPH_STROKE, GLYPHS } from '../glyphs';
import { MARKER_TONES } from '../markerTones';
import type { Marker, MarkerStyle } from '../messages';

export const SPRITE_PX = 44;

const GLYPH_SCALE = 0.8;
const DISC = 'M-15 0a15 15 0 1 0 30 0a15 15 0 1 0-30 0';
const SQUARE = 'M-8-14h16a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6h-16a6 6 0 0 1-6-6v-16a6 6 0 0 1 6-6';
const BADGE = 'M6-13a7 7 0 1 0 14 0a7 7 0 1 0-14 0';

/** Clock hands and an exclamation mark, so that urgency does not rest on colour alone. */
const BADGE_SIGNS: Partial<Record<MarkerStyle, string>> = { due: 'M13-16.5v3.5l2.5 1.5', overdue: 'M13-16.5v3.5M13-9.7v.1' };

export type SpriteSheet = (marker: Marker) => HTMLCanvasElement;

/** Each look is drawn once, and then stamped for every marker that has it. */
export function createSpriteSheet(palette: Palette): SpriteSheet {
  const sprites: Record<string, HTMLCanvasElement> = {};
  return (marker) => (sprites[`${marker.glyph} ${marker.style}`] ??= drawSprite(marker, palette));
}

/** A square that is drawn on in CSS pixels and is sharp on a dense screen. */
export function createSharpCanvas(size: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = Math.round(size * window.devicePixelRatio);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The map has no memory left for a canvas.');
  pen.scale(canvas.width / size, canvas.height / size);
  return pen;
}

function drawSprite({ glyph, style }: Marker, palette: Palette): HTMLCanvasElement {
  const pen = createSharpCanvas(SPRITE_PX);
  const draw = (outline: string, stroke: string, fill = 'transparent') => {
    const path = new Path2D(outline);
    Object.assign(pen, { strokeStyle: stroke, fillStyle: fill, lineWidth: GLYPH_STROKE, lineCap: 'round', lineJoin: 'round' });
    pen.fill(path);
    pen.stroke(path);
  };

  // The user's own pins are solid, and everything else is an outline.
  const tone = palette.tone[MARKER_TONES[style]];
  const [ink, ground] = style === 'sighting' || style === 'landmark' ? [tone.ink, palette.card] : [palette.card, tone.fill];
  pen.translate(SPRITE_PX / 2, SPRITE_PX / 2);
  draw(style === 'sighting' ? SQUARE : DISC, ink, ground);

  const sign = BADGE_SIGNS[style];
  if (sign) {
    draw(BADGE, tone.ink, palette.card);
    draw(sign, tone.ink);
  }

  pen.scale(GLYPH_SCALE, GLYPH_SCALE);
  pen.translate(-GLYPH_BOX / 2, -GLYPH_BOX / 2);
  if (glyph === 'mosquito' || glyph === 'tick') {
    draw(MODE_GLYPHS[glyph].limbs, ink);
    draw(MODE_GLYPHS[glyph].body, 'transparent', ink);
  } else {
    draw(GLYPHS[glyph], ink);
  }
  return pen.canvas;
}
