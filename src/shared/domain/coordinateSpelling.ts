/** Where each script's run of ten digits starts: Arabic, Urdu, Devanagari and Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Compass points as maps and encyclopaedias spell them in English, Russian, Indonesian, Chinese, Japanese and Korean. */
const COMPASS_WORDS = {
  N: /\bnorth\b|с\. ?ш\.?|LU\b|北[纬緯]|북위/gi,
  S: /\bsouth\b|ю\. ?ш\.?|LS\b|南[纬緯]|남위/gi,
  E: /\beast\b|в\. ?д\.?|BT\b|[东東][经経經]|동경/gi,
  W: /\bwest\b|з\. ?д\.?|BB\b|西[经経經]|서경/gi,
};

function latinDigit(digit: string): string {
  const value = ZEROS.map((zero) => digit.charCodeAt(0) - zero).find((distance) => distance >= 0 && distance <= 9);
  return String(value ?? digit);
}

/** One spelling for the digits, signs and marks that keyboards, scripts and web pages write in many ways. */
export function respellCoordinates(text: string): string {
  // These marks go first, since normalising turns some of them into letters and accents.
  const plain = text
    .replace(/[º˚度]/g, '°')
    .replace(/[′’‘´ʹ分]/g, "'")
    .replace(/[″”“ʺ秒]|''/g, '"')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, latinDigit)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[،、]/g, ',')
    .replace(/؛/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?[.٫。] ?(?=\d)/g, '$1.')
    .trim();
  return Object.entries(COMPASS_WORDS).reduce((spelled, [letter, words]) => spelled.replace(words, letter), plain);
}
