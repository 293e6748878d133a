import { z } from 'zod';

/** Wikimedia turns away clients that do not name themselves, and serves thumbnails only in a few widths. */
const USER_AGENT = 'Stillgrass-guide-photos/1.0 (a maintainer bundling field guide photos)';
const THUMBNAIL_WIDTH = '1280';
const TIME_LIMIT_MS = 30_000;

const field = z.object({ value: z.string() }).optional();
const imageInfo = z.object({
  thumburl: z.url(),
  descriptionurl: z.url(),
  extmetadata: z.object({ Attribution: field, Artist: field, LicenseShortName: field }),
});
const reply = z.object({ query: z.object({ pages: z.array(z.object({ imageinfo: z.array(imageInfo).optional() })) }) });

/** Who made a Commons file and on what terms, as Commons itself states them. */
export async function lookUpOnCommons(apiUrl: string, fileName: string) {
  const query = new URLSearchParams({
    action: 'query',
    format: 'json',
    formatversion: '2',
    redirects: '1',
    prop: 'imageinfo',
    iiprop: 'url|extmetadata',
    iiurlwidth: THUMBNAIL_WIDTH,
    titles: `File:${fileName}`,
  });
  const response = await get(`${apiUrl}?${query}`);
  const info = reply.parse(await response.json()).query.pages[0]?.imageinfo?.[0];
  if (!info) throw new Error('Commons has no such file.');

  const { Attribution, Artist, LicenseShortName } = info.extmetadata;
  return {
    // Attribution is the wording that an author asks for in place of their name.
    author: plainText((Attribution ?? Artist)?.value),
    licence: plainText(LicenseShortName?.value),
    pageUrl: info.descriptionurl,
    read: async () => Buffer.from(await (await get(info.thumburl)).arrayBuffer()),
  };
}

async function get(url: string) {
  const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT }, signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  if (!response.ok) throw new Error(`Commons answered ${response.status}.`);
  return response;
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };

/** Commons gives its fields as HTML. */
const plainText = (html = '') =>
  html
    .replace(/<br[^>]*>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&(#?)(\w+);/g, (entity, isNumeric, name) =>
      isNumeric ? String.fromCodePoint(Number(`0${name}`)) : (ENTITIES[name] ?? entity),
    )
    .replace(/\s+/g, ' ')
    .trim();
