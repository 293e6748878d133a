const TILE_PX = 256;
const BLOCK_PX_AT_ZOOM_16 = 84;
const INK = { land: '#f1eee7', house: '#dfd8cf', park: '#cfe6bf', water: '#b4d6e3', kerb: '#d6d1c7', street: '#ffffff', road: '#fbe6ae' };

type Spot = [x: number, y: number];

/** The same number from 0 to 1 for the same block, so that neighbouring tiles agree at their edges. */
function chance(column: number, row: number, salt: number): number {
  const mixed = Math.imul(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663) ^ Math.imul(salt, 83_492_791), 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

const between = (from: Spot, to: Spot, share: number): Spot => [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
const trace = (...spots: Spot[]) => `M${spots.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** Eight houses around a yard, a few of them missing. */
function traceHouses([nw, ne, se, sw]: [Spot, Spot, Spot, Spot], luck: (salt: number) => number): string {
  const inside = (across: number, down: number) => between(between(nw, ne, across), between(sw, se, across), down);
  return [0, 1, 2, 3, 5, 6, 7, 8]
    .filter((plot) => luck(10 + plot) > 0.2)
    .map((plot) => {
      const [u, v] = [0.14 + (plot % 3) * 0.26, 0.14 + Math.floor(plot / 3) * 0.26];
      const [width, depth] = [0.14 + luck(20 + plot) * 0.08, 0.14 + luck(30 + plot) * 0.08];
      return trace(inside(u, v), inside(u + width, v), inside(u + width, v + depth), inside(u, v + depth));
    })
    .join('');
}

/** A tile of an endless made-up town, as SVG. It says that it is a sample, since no real street is on it. */
export function drawSampleTile(z: number, x: number, y: number): string {
  // Further out, a true scale would put thousands of blocks on a tile.
  const block = BLOCK_PX_AT_ZOOM_16 * 2 ** (Math.max(z, 15) - 16);
  const corner = (column: number, row: number): Spot => [
    (column + 0.3 * Math.sin(row / 2) + 0.2 * chance(column, row, 1)) * block - x * TILE_PX,
    (row + 0.3 * Math.sin(column / 3) + 0.2 * chance(column, row, 2)) * block - y * TILE_PX,
  ];
  const blocksOver = (tile: number) =>
    Array.from({ length: Math.ceil(TILE_PX / block) + 3 }, (_, index) => Math.floor((tile * TILE_PX) / block) - 1 + index);

  const shapes = { house: '', park: '', water: '', street: '', road: '' };
  for (const column of blocksOver(x)) {
    for (const row of blocksOver(y)) {
      const [nw, ne, se, sw] = [corner(column, row), corner(column + 1, row), corner(column + 1, row + 1), corner(column, row + 1)];
      const luck = (salt: number) => chance(column, row, salt);
      if (luck(3) < 0.05) shapes.water += trace(nw, ne, se, sw);
      else if (luck(3) < 0.2) shapes.park += trace(nw, ne, se, sw);
      else if (z >= 16) shapes.house += traceHouses([nw, ne, se, sw], luck);
      shapes[row % 6 === 0 ? 'road' : 'street'] += trace(nw, ne);
      if (column % 7 === 0) shapes.road += trace(nw, sw);
      else if (luck(4) > 0.2) shapes.street += trace(nw, sw);
    }
  }

  const area = (name: 'house' | 'park' | 'water') => `<path d="${shapes[name]}" fill="${INK[name]}"/>`;
  const line = (path: string, colour: string, width: number) =>
    `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}">`,
    `<rect width="100%" height="100%" fill="${INK.land}"/>`,
    area('park') + area('water') + area('house'),
    line(shapes.street, INK.kerb, block / 12 + 1.5) + line(shapes.road, INK.kerb, block / 8 + 1.5),
    line(shapes.street, INK.street, block / 12) + line(shapes.road, INK.road, block / 8),
    '<text x="128" y="132" text-anchor="middle" font-family="sans-serif" font-size="11" fill="#7c766c" stroke="#ffffff" stroke-width="3" paint-order="stroke">Sample map</text>',
    '</svg>',
  ].join('');
}
