import sharp from 'sharp';

import { backdrop, blade, blur, disc, lawn, leaf, line, mosquito, oval, place, scatter, sunspots, tick, water } from './shapes';

const shadow = blur(oval(424, 330, 262, 258, '#0d1f0c', 0.55));
const ring = (radius: number, colour: string, width: number, dashes = 'none') =>
  `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
const tallGrass = (count: number, from: number, width: number) =>
  scatter(count, (a, b, c) => blade(from + a * width, 620, 130 + b * 260, ((c * 37) % 1) * 180 - 90, c));

const SCENES = {
  bucket: [
    lawn,
    shadow,
    place(
      disc(250, '#e2703a') +
        disc(232, '#a9481d') +
        ring(243, '#f5a071', 4) +
        water(204, 13) +
        line('M-252 0C-300 340 300 340 252 0', '#d5d9db', 8),
      400,
      290,
      1,
      -18,
    ),
  ],
  tyre: [
    lawn,
    shadow,
    place(
      disc(250, '#25282b') +
        ring(250, '#25282b', 22, '24 15.27') +
        ring(198, '#363b3f', 62) +
        ring(200, '#565d62', 9, '5 9 14 9 9 9 5 254') +
        disc(158, '#121415') +
        water(144, 4),
      400,
      300,
    ),
  ],
  mosquito: [backdrop('#c5de96', '#2f6b45'), sunspots, place(leaf, 400, 440, 1.1, -9), place(mosquito, 370, 270, 1.55, -6)],
  tickOnGrass: [
    backdrop('#eef0b8', '#5c9450'),
    sunspots,
    blur(tallGrass(40, 0, 800)),
    '<path d="M190 620Q330 230 640 10 470 300 400 620" fill="#6fae4e"/>',
    line('M296 620Q400 260 636 14', '#b4dc8c', 4),
    place(tick, 424, 300, 1.2, 28),
  ],
  tickOnCloth: [
    backdrop('#e6dcc3', '#bfae8a'),
    Array.from({ length: 100 }, (_, row) => line(`M${row * 14 - 600} 600l600-600`, '#8d7c58', 3, 'opacity="0.2"')).join(''),
    line('M600-10 690 610', '#9b8963', 12),
    line('M626-10 716 610M574-10 664 610', '#fbf5e4', 4, 'stroke-dasharray="18 14"'),
    blur(oval(366, 350, 84, 106, '#3d2f15', 0.4)),
    place(tick, 350, 310, 1.4, -22),
  ],
  path: [
    backdrop('#a9d6ee', '#fdf6d5'),
    blur(oval(630, 100, 54, 54, '#fffbe0') + oval(200, 100, 120, 22, '#fff', 0.8)),
    scatter(34, (a, b, c) => oval(a * 800, 270 - b * 50, 40 + c * 24, 44 + c * 30, c > 0.5 ? '#3f7650' : '#57905a')),
    '<path d="M0 300Q400 250 800 296V600H0" fill="#9cbf62"/><path d="M424 274C330 350 470 400 230 600H590C590 400 380 350 444 274" fill="#dcc596"/>',
    tallGrass(130, -20, 290),
    tallGrass(110, 570, 250),
  ],
};

export type Scene = keyof typeof SCENES;

/** A JPEG that says on its face that it is a sample. */
export function drawPicture(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 800 600">
    <filter id="blur" x="-50%" y="-150%" width="200%" height="400%"><feGaussianBlur stdDeviation="9"/></filter>
    <linearGradient id="water" x2="0.7" y2="1"><stop stop-color="#b9dbe0"/><stop offset="1" stop-color="#56806a"/></linearGradient>
    ${SCENES[scene].join('')}
    <rect x="30" y="470" width="164" height="46" rx="23" fill="#14201c" opacity="0.75"/>
    <text x="112" y="502" text-anchor="middle" font-family="sans-serif" font-size="24" font-weight="bold" letter-spacing="2" fill="#fff">SAMPLE</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
