import { once } from 'node:events';
import { createServer } from 'node:http';

/** Answers on loopback in the shape of MediaWiki's imageinfo API. `files` maps a name to its bytes and its extmetadata fields. */
export async function startCommonsStandIn(files) {
  const downloads = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, origin);
    if (!request.headers['user-agent']?.startsWith('Stillgrass')) return response.writeHead(403).end();

    const name = searchParams.get('titles').replace('File:', '');
    const { bytes, status = 200, ...fields } = files[name] ?? {};
    if (pathname === '/thumb') {
      downloads.push(name);
      return response.writeHead(status).end(bytes);
    }
    const info = {
      thumburl: `${origin}/thumb?${searchParams}`,
      descriptionurl: `${origin}/wiki/File:${encodeURIComponent(name)}`,
      extmetadata: Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, { value, source: 'commons-desc-page' }])),
    };
    const page = { ns: 6, title: `File:${name}`, ...(bytes ? { imageinfo: [info] } : { missing: true }) };
    response.end(JSON.stringify({ batchcomplete: true, query: { pages: [page] } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return { apiUrl: `${origin}/w/api.php`, downloads, close: () => server.close().closeAllConnections() };
}
