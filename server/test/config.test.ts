import { expect, it } from "vitest";

import { loadConfig } from "../src/config";

it("listens on loopback and trusts no proxy or browser by default", () => {
  expect(loadConfig({})).toMatchObject({ HOST: "127.0.0.1", TRUSTED_PROXIES: [], BROWSER_ORIGINS: [] });
});

it.each([
  ["PORT", "", 3000],
  ["PORT", " 8080\r", 8080],
  ["PASSKEY_DOMAIN", "API.Example.com", "api.example.com"],
  ["TRUSTED_PROXIES", "10.0.0.0/8, ::1,", ["10.0.0.0/8", "::1"]],
  ["BROWSER_ORIGINS", "http://localhost:8082/", ["http://localhost:8082"]],
])("reads %s=%j as %j", (name, value, expected) => {
  expect(loadConfig({ [name]: value })).toHaveProperty(name, expected);
});

it.each([
  ["PORT", "70000"],
  ["DATABASE_URL", "localhost:5432"],
  ["PASSKEY_DOMAIN", "https://api.example.com"],
  ["MEDIA_QUOTA_BYTES", "10GB"],
  ["TRUSTED_PROXIES", "true"],
  ["BROWSER_ORIGINS", "*"],
  ["APPLE_APP_IDS", "com.example.fondly"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"],
  ["ANDROID_PACKAGE_NAME", "com.example.fondly"],
])("names the variable in the error for %s=%s", (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name);
});
