import path from "node:path";
import { fileURLToPath } from "node:url";

import { z } from "zod";

const DATA_DIRECTORY = fileURLToPath(new URL("../../.data", import.meta.url));
const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

const positiveIntegerSchema = z.coerce.number().int().positive();
const directorySchema = z.string().transform((directory) => path.resolve(directory));
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const domainSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9-]+(\.[a-z0-9-]+)*$/, "Expected a domain name without a scheme, port or path");
const appleAppIdSchema = z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "Expected <team id>.<bundle id>");
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "Expected a SHA-256 fingerprint as 32 colon-separated bytes");
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "Expected an IP address or a CIDR range",
});

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default("")
    .transform((list) => list.split(/[\s,]+/).filter((item) => item !== ""))
    .pipe(z.array(itemSchema));
}

const configSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(["fatal", "error", "warn", "info", "debug", "silent"]).default("info"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// URL")
      .default("postgres://fondly:fondly@localhost:5432/fondly"),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    MEDIA_DIRECTORY: directorySchema.default(path.join(DATA_DIRECTORY, "media")),
    GEO_DIRECTORY: directorySchema.default(path.join(DATA_DIRECTORY, "geo")),
    MEDIA_QUOTA_BYTES: positiveIntegerSchema.default(10 * GIBIBYTE),
    RECORD_QUOTA_BYTES: positiveIntegerSchema.default(512 * MEBIBYTE),
    ACCOUNT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(1200),
    ANONYMOUS_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(60),
    TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
    BROWSER_ORIGINS: createListSchema(originSchema),
    PASSKEY_DOMAIN: domainSchema.default("localhost"),
    APPLE_APP_IDS: createListSchema(appleAppIdSchema),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(fingerprintSchema),
  })
  .refine(
    (config) =>
      (config.ANDROID_PACKAGE_NAME === undefined) === (config.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0),
    "ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together",
  );

export type Config = z.infer<typeof configSchema>;

/** Parses `environment`, in which a blank variable counts as unset. The error names each invalid variable. */
export function loadConfig(environment: Record<string, string | undefined> = process.env): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
