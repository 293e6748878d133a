import type { ServerConfig } from '@stillgrass/contract/config';

export type ConfigSource = { fetchConfig(): Promise<ServerConfig> };
