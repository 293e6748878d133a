/** Draws `count` things, each handed three numbers from 0 to 1 that spread evenly and are the same on every run. */
export function scatter(count: number, draw: (a: number, b: number, c: number) => string): string {
  return Array.from({ length: count }, (_, index) =>
    draw((index * 0.8192 + 0.5) % 1, (index * 0.671 + 0.5) % 1, (index * 0.5497 + 0.5) % 1),
  ).join('');
}

export const place = (shape: string, x: number, y: number, scale = 1, degrees = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;

export const blur = (shape: string) => `<g filter="url(#blur)">${shape}</g>`;

export const line = (path: string, colour: string, width: number, more = '') =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${more}/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;

export const disc = (radius: number, fill: string) => oval(0, 0, radius, radius, fill);

export const backdrop = (top: string, bottom: string) =>
  `<linearGradient id="backdrop" x2="0.3" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
   <rect width="800" height="600" fill="url(#backdrop)"/>`;

export const sunspots = blur(scatter(16, (a, b, c) => oval(a * 800, b * 600, 22 + c * 45, 22 + c * 45, '#fffbd6', 0.12 + c * 0.25)));

export function blade(x: number, y: number, height: number, lean: number, shade: number): string {
  const fill = `hsl(${Math.round(112 - shade * 36)},42%,${Math.round(24 + shade * 28)}%)`;
  return `<path d="M${x} ${y}q0 ${-height * 0.6} ${lean} ${-height}Q${x + height / 16} ${y - height * 0.55} ${x + height / 18} ${y}" fill="${fill}"/>`;
}

export const lawn =
  backdrop('#6f9d4e', '#35612f') + scatter(900, (a, b, c) => blade(a * 820 - 10, b * 680, 50 + c * 40, ((c * 37) % 1) * 70 - 35, c));

export const leaf =
  '<path d="M-420 0C-250-230 200-240 440 0 200 230-250 220-420 0" fill="#5da050"/><path d="M-420 0H440C200 230-250 220-420 0" fill="#4c8f45"/>' +
  line('M-470 0H430', '#a9d48a', 7) +
  [-320, -210, -100, 10, 120].map((x) => line(`M${x + 130} -125Q${x + 40} -80 ${x} 0q40 80 130 120`, '#93c678', 3)).join('');

const larva =
  line('M0 0q22 4 30 22t22 22', '#2b2618', 6, 'stroke-dasharray="1 6"') + line('M52 44l12-7', '#2b2618', 3) + oval(-3, -1, 8, 6, '#2b2618');

export const water = (radius: number, larvae: number) =>
  disc(radius, 'url(#water)') +
  blur(oval(-radius * 0.3, -radius * 0.45, radius * 0.36, radius * 0.13, '#fff', 0.6)) +
  [0.1, 0.22, 0.36]
    .map(
      (size) =>
        `<circle cx="${radius * 0.3}" cy="${radius * 0.2}" r="${radius * size}" fill="none" stroke="#fff" stroke-width="2.5" opacity="${0.55 - size}"/>`,
    )
    .join('') +
  scatter(larvae, (a, b, c) => place(larva, (a - 0.5) * radius * 1.15, (b - 0.5) * radius * 1.15, 0.55 + c * 0.3, c * 720));

const MOSQUITO_LEGS = 'M-14 10-70-12-112 62-150 104M0 16-24 44-46 116M8 14 58-4 84 74 118 118M14 8 92-58 176-40 226-86M-8 14-58 28-86 108';

export const mosquito =
  blur(oval(0, 116, 130, 12, '#000', 0.35)) +
  line(MOSQUITO_LEGS, '#1f1b1a', 4) +
  line(MOSQUITO_LEGS, '#f4f1e8', 4, 'stroke-dasharray="4 30" stroke-dashoffset="12"') +
  place(oval(78, 0, 62, 16, '#26201e') + [44, 64, 84, 104].map((x) => line(`M${x} -12q4 12 0 24`, '#f4f1e8', 4)).join(''), 0, 0, 1, 18) +
  [-14, -2]
    .map((degrees) =>
      place(oval(76, 0, 76, 15, '#e8f2f5', 0.55) + line('M0 0H146M20 0 134-8M20 0 134 8', '#5d6668', 1), 6, -18, 1, degrees),
    )
    .join('') +
  oval(0, -4, 31, 25, '#26201e') +
  line('M-20-14Q0-30 22-14', '#f4f1e8', 3) +
  oval(-40, 6, 14, 13, '#14100f') +
  line('M-50 12-106 52', '#14100f', 3) +
  line('M-50 0Q-76-22-96-24M-48-2Q-62-32-80-44', '#14100f', 1.5);

const tickLegs = line('M22-44 54-78 60-122 46-146M34-26 78-48 106-88M40-4 90 2 122 34M40 18 80 50 92 104', '#3a2216', 9);

export const tick =
  `${tickLegs}<g transform="scale(-1 1)">${tickLegs}</g>` +
  '<path d="M0-58C40-58 60-4 60 32S34 92 0 92-60 68-60 32-40-58 0-58" fill="#a8481f" stroke="#6d2a12" stroke-width="4"/>' +
  line('M-44 16Q-50 72 0 78 50 72 44 16', '#7f3215', 3) +
  oval(0, -20, 33, 39, '#2a1a14') +
  oval(0, -62, 15, 11, '#2a1a14') +
  line('M-9-68-12-92M9-68 12-92M0-70V-90', '#2a1a14', 7) +
  oval(-13, -32, 7, 13, '#fff', 0.22) +
  oval(-26, 40, 8, 18, '#fff', 0.16);
