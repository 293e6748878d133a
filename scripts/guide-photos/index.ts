import { parseArgs } from 'node:util';

import { bundlePhotos } from './bundlePhotos';

const { values } = parseArgs({
  options: {
    list: { type: 'string', default: 'scripts/guide-photos/list.json' },
    out: { type: 'string', default: 'assets/guide' },
    api: { type: 'string', default: 'https://commons.wikimedia.org/w/api.php' },
  },
});

bundlePhotos({ listPath: values.list, folder: values.out, apiUrl: values.api }).then(
  (count) => console.log(`Bundled ${count} photos. Look at each one, and at ${values.out}/CREDITS.md, before you commit them.`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
