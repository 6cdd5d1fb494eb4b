import { randomBytes, randomUUID } from "node:crypto";

import {
  accountResponseSchema,
  loginOptionsResponseSchema,
  MEDIA_CONTENT_TYPE,
  pullResponseSchema,
  pushResponseSchema,
  registrationOptionsResponseSchema,
  sessionResponseSchema,
  type PullQuery,
  type SyncRecord,
} from "@fondly/api-contract";
import type { z } from "zod";

import { SoftwareAuthenticator } from "../../../dev/passkeys/software-authenticator";
import type { ServerRequest } from "../../../test/server/in-memory-server";
import type { ServerResponse } from "../../../test/server/state";

export type SendRequest = (request: ServerRequest) => Promise<ServerResponse>;

export function createHttpSender(baseUrl: string): SendRequest {
  return async ({ method, url, headers, body }) => {
    const response = await fetch(new URL(url, baseUrl), {
      method,
      headers: { "content-type": "application/json", ...headers },
      body: body instanceof Uint8Array || typeof body === "string" ? body : JSON.stringify(body),
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length === 0) {
      return { status: response.status };
    }
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    return { status: response.status, body: isJson ? JSON.parse(new TextDecoder().decode(bytes)) : bytes };
  };
}

function parseResponse<Body>(schema: z.ZodType<Body>, { status, body }: ServerResponse) {
  if (status >= 400) {
    throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  }
  return schema.parse(body);
}

/** One device: an authenticator, a recovery token and, after a ceremony, a session. */
export class ApiClient {
  authenticator = new SoftwareAuthenticator();
  recoveryToken = randomBytes(32).toString("base64");
  token: string | undefined;

  constructor(public sendRequest: SendRequest) {}

  get headers(): Record<string, string> {
    return this.token ? { authorization: `Bearer ${this.token}` } : {};
  }

  send(method: string, url: string, body?: unknown, headers?: Record<string, string>) {
    return this.sendRequest({ method, url, body, headers: { ...this.headers, ...headers } });
  }

  /** Returns a signed-out device that has this device's passkeys and recovery code. */
  createSecondDevice(sendRequest = this.sendRequest) {
    const device = new ApiClient(sendRequest);
    device.authenticator.credentials = JSON.parse(JSON.stringify(this.authenticator.credentials));
    device.recoveryToken = this.recoveryToken;
    return device;
  }

  /** Creates a passkey and returns the body for the ceremony's verify route. */
  async createRegistrationBody(ceremony: "register" | "recovery", wrappedSecret: string | null = null) {
    const response = await this.send("POST", `/auth/${ceremony}/options`, {
      recoveryToken: this.recoveryToken,
    });
    const { challengeId, options } = parseResponse(registrationOptionsResponseSchema, response);
    return { challengeId, credential: this.authenticator.createCredential(options), wrappedSecret };
  }

  async createLoginBody() {
    const response = await this.send("POST", "/auth/login/options");
    const { challengeId, options } = parseResponse(loginOptionsResponseSchema, response);
    const credential = this.authenticator.getCredential(options);
    if (!credential) {
      throw new Error(`The authenticator has no credential for ${options.rpId}`);
    }
    return { challengeId, credential };
  }

  async startSession(ceremony: "register" | "recovery" | "login", body: unknown) {
    const session = parseResponse(
      sessionResponseSchema,
      await this.send("POST", `/auth/${ceremony}/verify`, body),
    );
    this.token = session.token;
    return session;
  }

  async register(wrappedSecret?: string) {
    return this.startSession("register", await this.createRegistrationBody("register", wrappedSecret));
  }

  async recover(wrappedSecret?: string) {
    return this.startSession("recovery", await this.createRegistrationBody("recovery", wrappedSecret));
  }

  async logIn() {
    return this.startSession("login", await this.createLoginBody());
  }

  verifySecret(recoveryToken = this.recoveryToken) {
    return this.send("POST", "/account/verify-secret", { recoveryToken });
  }

  async getAccount() {
    return parseResponse(accountResponseSchema, await this.send("GET", "/account"));
  }

  async pushRecords(records: SyncRecord[]) {
    return parseResponse(pushResponseSchema, await this.send("POST", "/sync/push", { records }));
  }

  async pullPage(query: Partial<PullQuery> = {}) {
    const parameters = Object.entries(query).map(([name, value]) => `${name}=${value}`);
    return parseResponse(pullResponseSchema, await this.send("GET", `/sync/pull?${parameters.join("&")}`));
  }

  async pullAllPages(query: Partial<PullQuery> = {}) {
    let page = await this.pullPage(query);
    const pages = [page];
    while (page.hasMore) {
      page = await this.pullPage({ ...query, since: page.cursor });
      pages.push(page);
    }
    return pages;
  }

  async pullAllRecords() {
    return (await this.pullAllPages()).flatMap((page) => page.records);
  }

  uploadMedia(key: string, bytes: Uint8Array, mediaId: string = randomUUID()) {
    return this.send("POST", `/media?key=${key}&mediaId=${mediaId}`, bytes, {
      "content-type": MEDIA_CONTENT_TYPE,
    });
  }
}

export async function createRegisteredClient(sendRequest: SendRequest) {
  const client = new ApiClient(sendRequest);
  await client.register();
  return client;
}
