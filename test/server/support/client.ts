import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import sharp from 'sharp';

export const blankPicture = (width = 48, height = 32) => sharp({ create: { width, height, channels: 3, background: 'green' } });
export const base64Of = async (picture) => (await picture.toBuffer()).toString('base64');

const smallPhoto = base64Of(blankPicture().jpeg());

export async function newPost(fields = {}) {
  const place = { districtKey: 'izmir-tr', cell: '384:271', lat: null, lon: null };
  return { id: randomUUID(), mode: 'mosquito', caption: 'By the pond', locale: 'en', ...place, photo: await smallPhoto, ...fields };
}

/** Speaks HTTP to a server, and keeps every reply's text in `transcript`. */
export function clientOf(url) {
  const transcript = [];

  async function call(method, path, { device, body, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { ...(device && { 'x-device-id': device }), ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    transcript.push(JSON.stringify([...response.headers]) + bytes.toString());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: Object.fromEntries(response.headers), body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  /** Sends the first half of an upload, and leaves it open. */
  async function postHalf(fields, device) {
    const body = Buffer.from(JSON.stringify(await newPost(fields)));
    const headers = { 'content-type': 'application/json', 'content-length': body.length, 'x-device-id': device, expect: '100-continue' };
    const upload = request(`${url}/v1/posts`, { method: 'POST', headers });
    await once(upload, 'continue');
    await new Promise((resolve) => upload.write(body.subarray(0, body.length >> 1), resolve));
    return {
      cut: () => once(upload.destroy(), 'error'),
      finish: async () => (await once(upload.end(body.subarray(body.length >> 1)), 'response'))[0].resume().statusCode,
    };
  }

  const get = (path, headers?) => call('GET', path, { headers });
  const feed = (query = {}) =>
    get(`/v1/posts?${new URLSearchParams({ district: 'izmir-tr', cell: '384:271', mode: 'mosquito', ...query })}`);
  const report = (id, device = randomUUID()) => call('POST', `/v1/posts/${id}/reports`, { device });

  return {
    url,
    transcript,
    call,
    get,
    feed,
    report,
    postHalf,
    captions: async (query?) => (await feed(query)).body.posts.map((post) => post.caption),
    post: async (fields?, device = randomUUID()) => call('POST', '/v1/posts', { device, body: await newPost(fields) }),
    reportThrice: (id) => Promise.all([report(id), report(id), report(id)]),
    weather: (lat = 9.93, lon = 76.26) => get(`/v1/weather?lat=${lat}&lon=${lon}`),
  };
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
export const statusesOf = (replies) => replies.map((reply) => reply.status).sort();
export const refusal = (status, code) => ({ status, body: { code } });
