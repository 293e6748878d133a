/** Writes assets/fonts/: Noto Sans cut to the alphabets of our languages. Run `npx tsx scripts/fonts.ts` after adding one. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/noto-sans';
const WEIGHTS = ['400Regular', '600SemiBold'];
const LICENCE_NAME_IDS = [13, 14];

/** Whole Unicode blocks, since users type their own text. The phone draws any other character in its own font. */
const BLOCKS: Record<string, [first: number, last: number]> = {
  'Basic Latin to Latin Extended-B': [0x20, 0x24f],
  'Spacing Modifier Letters, Combining Diacritical Marks': [0x2b0, 0x36f],
  Cyrillic: [0x400, 0x4ff],
  Devanagari: [0x900, 0x97f],
  'Latin Extended Additional, for Vietnamese': [0x1e00, 0x1eff],
  'General Punctuation': [0x2000, 0x206f],
  'Currency Symbols': [0x20a0, 0x20cf],
  'Letterlike Symbols': [0x2100, 0x214f],
  'Mathematical Operators, for the minus sign': [0x2200, 0x22ff],
  'Geometric Shapes, for the ring under a lone vowel sign': [0x25a0, 0x25ff],
};

const characters = Object.values(BLOCKS)
  .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)))
  .join('');

async function main() {
  await copyFile(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
  for (const weight of WEIGHTS) {
    const file = `NotoSans_${weight}.ttf`;
    const font = await subsetFont(await readFile(`${SOURCE}/${weight}/${file}`), characters, { preserveNameIds: LICENCE_NAME_IDS });
    await writeFile(`assets/fonts/${file}`, font);
    console.log(`${file}: ${font.length} bytes`);
  }
}

void main();
