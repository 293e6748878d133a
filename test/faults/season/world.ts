import { createHash } from 'node:crypto';

import { UnreachableError } from '@/shared/services/errors';
import { createMemoryCommunityApi } from '@test/support/fakes/communityApi';
import { steadySnapshot } from '@test/support/fakes/weatherSource';
import { createTestServices } from '@test/support/testServices';

import { createModel, DAY } from './model';

/** Over 50 km apart, and each on the grid that weather is asked for on. */
export const TOWNS = [
  { name: 'Accra', lat: 5.65, lon: -0.15, cell: '56:-2' },
  { name: 'Kibi', lat: 6.15, lon: -0.55, cell: '61:-6' },
  { name: 'Ho', lat: 6.65, lon: 0.45, cell: '66:4' },
];

export const NETWORKS = {
  good: {},
  offline: { unreachable: true },
  'server down': { unreachable: true },
  'losing replies': { losesReply: true },
  refusing: { refusal: 'address_limit' },
};

const choose = (choices, key) => choices[createHash('sha256').update(key).digest().readUInt32BE() % choices.length];

/** The server and the network around one phone. They note in the model which answers got through. */
export async function createWorld(seed) {
  const services = await createTestServices();
  const model = createModel(TOWNS[0]);
  let draws = 0;
  const world = { services, model, network: 'good', clockError: 0, pick: (choices) => choose(choices, `${seed} ${draws++}`) };
  const trueTime = () => new Date(Date.now() - world.clockError);
  const townAt = ({ lat }) => TOWNS.find((town) => town.lat === lat);

  services.weather.fetchSnapshot = async (point) => {
    if (world.network !== 'good') throw new UnreachableError();
    const key = `${seed} ${point.lat} ${Math.floor(trueTime() / DAY)}`;
    const weather = {
      tempC: choose([14, 19, 22, 27, 33], `warmth ${key}`),
      rhPct: choose([21, 43, 58, 90], `humidity ${key}`),
      precipMm: choose([0, 0, 0.08, 0.5], `rain ${key}`),
    };
    model.weather.set(townAt(point), { ...weather, fetchedAt: trueTime().getTime() });
    return { ...steadySnapshot({ ...weather, fetchedAt: trueTime() }), ...point };
  };

  const server = createMemoryCommunityApi(trueTime);
  const noting = (read) => async (request) => {
    const page = await server.listPosts({ ...request, cursor: undefined, limit: 200 });
    const asked = model.posts.filter(({ town, mode }) => town.cell === request.cell && mode === request.mode);
    for (const post of asked) post.listed = page.posts.some(({ caption }) => caption === post.text);
    return read(request);
  };
  services.community = { ...server, listPosts: noting(server.listPosts), tallyPosts: noting(server.tallyPosts) };

  const { watchConnection, setOnline } = services.system;
  services.system.watchConnection = (listener) => watchConnection(() => listener(world.network !== 'offline'));
  services.geocoder.findLocality.mockResolvedValue(null);
  services.locator.isAllowed.mockResolvedValue(false);

  return Object.assign(world, {
    setNetwork(network) {
      world.network = network;
      server.setTrouble(NETWORKS[network]);
      setOnline(network !== 'offline');
    },
  });
}
