import { z } from 'zod';

export const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
};

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: "must be PostgreSQL's address, as in postgresql://user:password@host/stillgrass" })
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_CONNECTIONS: wholeNumber(1, 1000).default(10),
  WEATHER_URL: z.url({ protocol: /^https?$/, error: 'must be the full http(s) address of a forecast endpoint in the Open-Meteo format' }),
  WEATHER_CREDIT: z.string().default('Open-Meteo (CC BY 4.0)'),
  WEATHER_TIME_LIMIT_MS: wholeNumber(1, 60_000).default(8000),
  PHOTO_DIR: z.string().default('.data/photos'),
  TILE_URL: z
    .string({ error: 'must be a tile address with {z}, {x} and {y} in it' })
    .regex(/^(https?:\/)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/)
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8787),
  ADDRESS_LIMIT: wholeNumber(1, 1_000_000_000).default(300),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: "must list the proxies' IP addresses or ranges" })))
    .optional(),
  CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], { error: 'must be debug, info, warn, error or silent' }).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names every wrong variable, and never its value. */
export function readEnvironment<Values>(schema: z.ZodType<Values>, env: Environment): Values {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])));
  if (result.success) return result.data;
  throw new Error([...new Set(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`))].join('\n'));
}
