import rateLimit, { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";
import fastifyPlugin from "fastify-plugin";
import ipaddr from "ipaddr.js";

import { ApiError } from "../api-error";
import type { ServerContext } from "../context";
import { getOnlyRow, type Queryable } from "../database";
import { hashText } from "../hash";

const WINDOW_MS = 60_000;
const IPV6_NETWORK_PART_COUNT = 4;

interface Counter {
  current: number;
  ttl: number;
}

async function incrementCounter(
  database: Queryable,
  key: string,
  windowMs: number,
  now: number,
): Promise<Counter> {
  const result = await database.query<Counter>(
    `INSERT INTO rate_limits AS counter (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE
     SET request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING request_count AS current, expires_at - $2 AS ttl`,
    [hashText(key), now, now + windowMs],
  );
  return getOnlyRow(result);
}

export async function deleteExpiredRateLimits(database: Queryable, now: number): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE expires_at <= $1", [now]);
}

/** Counts in PostgreSQL, so that a limit holds across instances. Routes with the same limit share a counter. */
function createStoreClass({ pool, getTime }: ServerContext): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr(
      key: string,
      callback: (error: Error | null, counter?: Counter) => void,
      windowMs = WINDOW_MS,
      maxCount?: number,
    ): void {
      const counterKey = `${key} ${maxCount}/${windowMs}`;
      incrementCounter(pool, counterKey, windowMs, getTime()).then(
        (counter) => callback(null, counter),
        callback,
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

/** Returns the client's IPv4 address, or its IPv6 /64 network, because one subscriber controls all of that. */
function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) {
    return "unknown";
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(":")
    : address.toString();
}

export const rateLimitPlugin = fastifyPlugin(async (app) => {
  const { ACCOUNT_REQUESTS_PER_MINUTE, ANONYMOUS_REQUESTS_PER_MINUTE } = app.config;
  await app.register(rateLimit, {
    store: createStoreClass(app),
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => request.session?.accountId ?? getClientNetwork(request),
    max: (request) => (request.session ? ACCOUNT_REQUESTS_PER_MINUTE : ANONYMOUS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError("rate_limited", `More than ${max} requests per minute; retry in ${after}`),
  });
});
