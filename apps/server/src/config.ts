import { resolve } from 'node:path';
import { z } from 'zod';
import { AdminError } from './admin/error';

const origin = z
  .url({ protocol: /^https?$/, error: 'Use an http:// or https:// address.' })
  .transform((address) => new URL(address))
  .refine(({ pathname }) => pathname === '/', 'Use an address with no path.')
  .transform((url) => url.origin);
const folder = z.string().transform((path) => resolve(path));

const settingsSchema = z.object({
  PORT: z.coerce.number('Use a number.').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.prefault('.data/college'),
  WEB_DIR: folder.optional(),
  DATABASE_URL: z.url({ protocol: /^mysql$/, error: 'Use a mysql:// address.' }).optional(),
  PUBLIC_URL: origin.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address.' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(origin))
    .default([]),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('info'),
  NGINX_VIDEO_PATH: z
    .string()
    .regex(/^\/[\w/-]+\/$/, 'Use a path such as /internal/videos/.')
    .optional(),
});

const configSchema = settingsSchema.transform((settings) => ({
  port: settings.PORT,
  host: settings.HOST,
  dataDir: settings.DATA_DIR,
  webDir: settings.WEB_DIR,
  databaseUrl: settings.DATABASE_URL,
  publicUrl: settings.PUBLIC_URL,
  smtpUrl: settings.SMTP_URL,
  mailFrom: settings.MAIL_FROM,
  corsOrigins: settings.CORS_ORIGINS,
  trustProxy: settings.TRUST_PROXY,
  logLevel: settings.LOG_LEVEL,
  nginxVideoPath: settings.NGINX_VIDEO_PATH,
}));
export type Config = z.infer<typeof configSchema>;

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = configSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new AdminError(`Check these settings:\n${problems.join('\n')}`);
}
