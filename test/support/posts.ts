import { randomUUID } from 'node:crypto';

import type { FeedScope, NewPost } from '@stillgrass/contract/posts';

import { TINY_PHOTO } from './fakes/photos';

export const TOKAT: FeedScope = { district: 'tokat-tr', cell: '403:365', mode: 'mosquito' };
/** The home feed of `renderApp`. */
export const ACCRA: FeedScope = { district: 'accra-gh', cell: '56:-2', mode: 'mosquito' };

export function aPostIn({ district, cell, mode }: FeedScope, fields: Partial<NewPost> = {}): NewPost {
  return {
    id: randomUUID(),
    mode,
    caption: 'Larvae in a bucket',
    locale: 'en',
    districtKey: district,
    cell,
    lat: null,
    lon: null,
    photo: TINY_PHOTO,
    ...fields,
  };
}

export const aDevice = () => ({ deviceId: randomUUID() });
