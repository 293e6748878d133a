/** Renders assets/brand/ from the mark. Run `npx tsx scripts/brand.ts` after changing the mark or the accent colour. */
import sharp from 'sharp';

import { mark } from '@/shared/theme/mark';
import { palettes } from '@/shared/theme/tokens';

type Picture = { pixels: number; ground: 'square' | 'tile' | 'none'; scale: number };

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, ground: 'square', scale: 1 },
  // A launcher may crop everything outside a circle 61% as wide as these two.
  'adaptive-icon': { pixels: 1024, ground: 'none', scale: 0.68 },
  'monochrome-icon': { pixels: 1024, ground: 'none', scale: 0.68 },
  'notification-icon': { pixels: 96, ground: 'none', scale: 1.3 },
  splash: { pixels: 512, ground: 'tile', scale: 1 },
  favicon: { pixels: 48, ground: 'tile', scale: 1.1 },
};

function draw({ pixels, ground, scale }: Picture): string {
  const { side, corner, shapes } = mark;
  const { accent, onAccent } = palettes.light;
  const inset = (side * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${ground === 'tile' ? corner : 0}" fill="${ground === 'none' ? 'none' : accent}"/>
    <path d="${shapes.join('')}" fill="${onAccent}" transform="translate(${inset} ${inset}) scale(${scale})"/>
  </svg>`;
}

async function render(name: string, picture: Picture) {
  const image = sharp(Buffer.from(draw(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.ground === 'square') image.removeAlpha();
  const { size } = await image.png({ palette: true }).toFile(`assets/brand/${name}.png`);
  console.log(`${name}.png: ${size} bytes`);
}

for (const [name, picture] of Object.entries(pictures)) void render(name, picture);
