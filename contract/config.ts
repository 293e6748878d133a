import { z } from 'zod';

export const serverConfigSchema = z.object({ tileUrl: z.string(), weatherCredit: z.string(), contact: z.string().nullable() });

export type ServerConfig = z.infer<typeof serverConfigSchema>;
