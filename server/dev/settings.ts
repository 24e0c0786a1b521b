import { z } from 'zod';
import { developmentDatabaseUrl } from './databaseUrl.js';

const createPortSchema = (defaultPort: number): z.ZodType<number> =>
  z.coerce.number().int().min(0).max(65_535).default(defaultPort);

const settingsSchema = z.object({
  DATABASE_URL: z.url().default(developmentDatabaseUrl),
  PORT: createPortSchema(4000),
  MQTT_PORT: createPortSchema(8883),
  DEV_CONSOLE_PORT: createPortSchema(4001),
  DEV_SEED: z.enum(['none', 'demo', 'large']).default('demo'),
  DEV_CLOCK: z.iso.datetime({ offset: true }).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type DevSettings = z.infer<typeof settingsSchema>;

export function parseDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
