import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/shared/domain/calendar';
import { useServices } from '@/shared/services/services';
import type { ServerConfig } from '@stillgrass/contract/config';

/** Undefined until the server has answered once. */
export function useServerConfig(): ServerConfig | undefined {
  const { config } = useServices();
  return useQuery({ queryKey: ['config'], queryFn: () => config.fetchConfig(), staleTime: 12 * HOUR_MS, meta: { saved: true } }).data;
}
