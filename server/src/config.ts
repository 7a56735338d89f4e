import { z } from 'zod';
import { RATE_LIMITS, type RateLimits } from './http/rateLimits';

export interface LanguageModelConfig {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  trustedProxyCount: number;
  logLevel: string;
  mapDataDirectory?: string;
  rushHourSpeedKmh: number;
  languageModel?: LanguageModelConfig;
  rateLimits: RateLimits;
}

export type Environment = Record<string, string | undefined>;

const requiredText = z.string({ error: 'is required' });
const defineInteger = (min: number, max: number) => {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

export const settingsSchema = z.object({
  // Not validated as a URL: a socket address is not a valid WHATWG URL.
  DATABASE_URL: requiredText,
  SMTP_URL: requiredText.regex(/^smtps?:\/\/.+/, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredText.includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: requiredText,
  HOST: z.string().default('127.0.0.1'),
  PORT: defineInteger(0, 65_535).default(3000),
  TRUSTED_PROXY_COUNT: defineInteger(0, 10).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAP_DATA_DIRECTORY: z.string().optional(),
  RUSH_HOUR_SPEED_KMH: defineInteger(10, 140).default(35),
  LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
});

const serverSettingsSchema = settingsSchema.refine(
  settings => settings.LLM_BASE_URL === undefined || settings.LLM_MODEL !== undefined,
  { path: ['LLM_MODEL'], error: 'is required when LLM_BASE_URL is set' },
);

/** Parses environment variables, treating an empty one as unset. The error never quotes a value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Invalid settings (see .env.example):', ...problems].join('\n'));
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: Environment): ServerConfig {
  const settings = parseSettings(serverSettingsSchema, environment);
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model, LLM_API_KEY: apiKey } = settings;
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    mapDataDirectory: settings.MAP_DATA_DIRECTORY,
    rushHourSpeedKmh: settings.RUSH_HOUR_SPEED_KMH,
    languageModel: baseUrl && model ? { baseUrl, model, apiKey } : undefined,
    rateLimits: RATE_LIMITS,
  };
}
