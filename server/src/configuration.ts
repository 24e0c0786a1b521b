import { readFileSync } from 'node:fs';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);
/** `fetch` refuses a URL with credentials, and repeats them in the error that is then logged. */
const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), 'Expected a URL without user name or password');

/** A path in the environment, and the file's text in the configuration. */
const pemFileSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue({ code: 'custom', message: (error as Error).message });
    return z.NEVER;
  }
});

const proxyAddressesSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

const configurationSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    METRICS_PORT: portSchema.optional(),
    TRUSTED_PROXIES: proxyAddressesSchema.default(['loopback']),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    MQTT_URL: z.url({ protocol: /^mqtts$/, error: 'Expected an mqtts:// URL' }),
    MQTT_CA_FILE: pemFileSchema,
    MQTT_CONTROL_CERTIFICATE_FILE: pemFileSchema,
    MQTT_CONTROL_KEY_FILE: pemFileSchema,
    MQTT_TELEMETRY_CERTIFICATE_FILE: pemFileSchema,
    MQTT_TELEMETRY_KEY_FILE: pemFileSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@'),
    WEATHER_URL: httpUrlSchema.optional(),
    PUSH_RELAY_URL: httpUrlSchema.optional(),
    PUSH_RELAY_SECRET: z.string().optional(),
  })
  .refine((settings) => !settings.PUSH_RELAY_URL || settings.PUSH_RELAY_SECRET, {
    path: ['PUSH_RELAY_SECRET'],
    message: 'Required when PUSH_RELAY_URL is set',
  });

export type Configuration = z.infer<typeof configurationSchema>;

/** Throws an error that names each invalid setting. A blank setting counts as not set. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const settings = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configurationSchema.safeParse(Object.fromEntries(settings), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
