import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as send } from 'node:http';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { createHttpCommunityApi } from '@/device/http/communityApi';
import { dropDatabase } from '@dev/server/database';
import { startDevServer } from '@dev/server/startDevServer';
import { createOutboxPhone } from '@test/support/outboxPhone';

const databaseName = `stillgrass_outbox_${randomUUID().slice(0, 8)}`;
let server, network, phone, town, nextFault;
let row = 0;

/** What a network can do to one request. `relay` hands it to the real server whole, and `open` starts to. */
const FAULTS = {
  'the reply is lost': async ({ relay, response }) => relay().then(() => response.destroy()),
  'the request is cut halfway': async ({ open, body, response }) => {
    const upstream = open().on('error', () => response.destroy());
    upstream.write(body.subarray(0, body.length / 2), () => upstream.destroy());
  },
  'the reply is cut halfway': async ({ relay, response }) => {
    const { reply, content } = await relay();
    response.writeHead(reply.statusCode, reply.headers).write(content.subarray(0, content.length / 2), () => response.destroy());
  },
  'a Wi-Fi login page answers': async ({ response }) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Log in</h1>'),
  'a gateway answers 502': async ({ response }) => response.writeHead(502).end('Bad Gateway'),
};

async function noFault({ relay, response }) {
  const { reply, content } = await relay();
  response.writeHead(reply.statusCode, reply.headers).end(content);
}

async function carry(request, response) {
  const body = await buffer(request);
  const open = () => send(server.url + request.url, { method: request.method, headers: request.headers });
  async function relay() {
    const [reply] = await once(open().end(body), 'response');
    return { reply, content: await buffer(reply) };
  }
  const fault = nextFault;
  nextFault = noFault;
  await fault({ body, open, relay, response });
}

beforeAll(async () => {
  server = await startDevServer({ databaseName, env: { LOG_LEVEL: 'silent' } });
  network = createServer(carry).listen(0, '127.0.0.1');
  await once(network, 'listening');
});

afterAll(async () => {
  network.close().closeAllConnections();
  await server.close();
  await dropDatabase(databaseName);
});

beforeEach(async () => {
  phone = await createOutboxPhone(createHttpCommunityApi(`http://127.0.0.1:${network.address().port}`));
  town = { district: 'tokat-tr', cell: `${(row += 30)}:365`, mode: 'tick' };
});

const listed = async () => (await createHttpCommunityApi(server.url).listPosts(town)).posts;

it.each(Object.entries(FAULTS))('makes exactly one whole post when %s', async (_, fault) => {
  const id = await phone.queue(town);
  nextFault = fault;

  expect(await phone.settle()).toHaveLength(1);
  const posts = await listed();
  expect(posts).toMatchObject([{ id }]);
  expect(await phone.posts()).toMatchObject([{ syncState: 'sent', published: posts[0] }]);
  const photo = await (await fetch(server.url + posts[0].photoPath)).arrayBuffer();
  expect(await sharp(photo).raw().toBuffer()).toHaveLength(8 * 8 * 3);
});

it('deletes a discarded post that had arrived without the phone knowing', async () => {
  const id = await phone.queue(town);
  nextFault = FAULTS['the reply is lost'];
  await phone.work();
  expect(await listed()).toHaveLength(1);

  await phone.discard(id);
  await phone.settle();
  expect(await listed()).toEqual([]);
});
