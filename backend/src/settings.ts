import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { isMysql } from './database/store';

export interface TlsFiles {
  certFile: string;
  keyFile: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  uploadsDir: string;
  /** Holds the built `app/` and `console/`. */
  pagesDir: string;
  /** `mysql://…`, or the SQLite file, which may be `:memory:`. */
  database: string;
  mail: { url: string; from: string } | null;
  tls: TlsFiles | null;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string;
  /** The company's own build of the app, which links to this server open. */
  nativeApp: { id: string; appleTeamId?: string; androidCertificates?: string[] } | null;
}

const PORT_RULE = 'must be a number from 0 to 65535';

const environment = z
  .object({
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^(mysql:\/\/.+\/.+|:memory:)$/, 'must look like mysql://user:password@host/database')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }).optional(),
    MAIL_FROM: z.string().optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z.string().default('0'),
    APP_ID: z.string().optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(
        /^([0-9A-F]{2}(:[0-9A-F]{2}){31}(,(?!$)|$))+$/i,
        'must be SHA-256 fingerprints like AB:01:…, separated by commas',
      )
      .optional(),
  })
  .refine((env) => env.APP_ID || !(env.APPLE_TEAM_ID || env.ANDROID_CERT_SHA256), {
    path: ['APP_ID'],
    error: 'is needed with APPLE_TEAM_ID or ANDROID_CERT_SHA256',
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, { path: ['MAIL_FROM'], error: 'is needed with SMTP_URL' })
  .refine((env) => !env.TLS_CERT || env.TLS_KEY, { path: ['TLS_KEY'], error: 'is needed with TLS_CERT' })
  .refine((env) => !env.TLS_KEY || env.TLS_CERT, { path: ['TLS_CERT'], error: 'is needed with TLS_KEY' });

/** For commands that would otherwise create an empty database in the wrong folder, and report on that one. */
export function requireDatabase(settings: Settings): void {
  if (isMysql(settings.database) || existsSync(settings.database)) return;
  throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR.`);
}

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'attendance.sqlite');
}

export function uploadsIn(dataDir: string): string {
  return join(dataDir, 'uploads');
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const result = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!result.success) {
    throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'));
  }
  const env = result.data;
  const dataDir = resolve(env.DATA_DIR);
  const proxies = { true: '1', false: '0' }[env.TRUST_PROXY] ?? env.TRUST_PROXY;
  const androidCertificates = env.ANDROID_CERT_SHA256?.toUpperCase().split(',');
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    uploadsDir: uploadsIn(dataDir),
    pagesDir: join(__dirname, '..'),
    database: env.DATABASE_URL ?? sqliteFileIn(dataDir),
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : null,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : null,
    trustProxy: /^\d+$/.test(proxies) ? Number(proxies) : proxies,
    nativeApp: env.APP_ID ? { id: env.APP_ID, appleTeamId: env.APPLE_TEAM_ID, androidCertificates } : null,
  };
}
