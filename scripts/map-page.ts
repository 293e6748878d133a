/** Bundles the map page, Leaflet included, into one HTML string that the app imports. */
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

const { outputFiles } = buildSync({
  entryPoints: ['src/shared/map/page/main.ts'],
  bundle: true,
  minify: true,
  // A cheap phone's WebView can be years behind.
  target: ['chrome80', 'safari15'],
  // Leaflet's own marker and layer icons, which the page never shows.
  loader: { '.png': 'empty' },
  outdir: 'page',
  write: false,
});

const bundled = (extension: string) => outputFiles.find(({ path }) => path.endsWith(extension))?.text;

const html = `<!doctype html>
<html lang="en" dir="ltr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src http: https: data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'">
<title>Stillgrass</title>
<style>${bundled('.css')}</style>
</head>
<body><div id="map" role="application"></div><script>${bundled('.js')}</script></body>
</html>`;

writeFileSync('src/shared/map/page.generated.json', JSON.stringify({ html }));
