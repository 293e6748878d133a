import type { Services } from '@/shared/services/services';
import { serverConfigSchema } from '@stillgrass/contract/config';

import { callServer } from './callServer';
import { createHttpCommunityApi } from './communityApi';
import { createHttpWeatherSource } from './weatherSource';

/** The services that our server provides. */
export function createServerServices(address: string): Pick<Services, 'serverUrl' | 'weather' | 'config' | 'community'> {
  const serverUrl = address.trim().replace(/\/+$/, '');

  return {
    serverUrl,
    weather: createHttpWeatherSource(serverUrl),
    community: createHttpCommunityApi(serverUrl),
    config: { fetchConfig: () => callServer(serverUrl, { path: '/v1/config', reply: serverConfigSchema }) },
  };
}
