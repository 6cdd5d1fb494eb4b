import { NativeModules, Platform } from "react-native";

import { createObservable } from "@/services/observable";
import type { AppStatus } from "@/services/services";
import { subscribeToVisibility } from "@/services/system-dialog";

// The library reads its native module at import.
const nativeModule = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = nativeModule;
const { passkeys } = jest.requireActual("./passkeys");

const IS_IOS = Platform.OS === "ios";
const PRF_INPUT = Uint8Array.of(251, 255);
const EXPECTED_EXTENSIONS = { prf: { eval: { first: IS_IOS ? { 0: 251, 1: 255 } : "-_8" } } };
const CREATION_OPTIONS = { challenge: "AQ", rp: { id: "fondly.test" }, user: { id: "Ag" } };
const REQUEST_OPTIONS = { challenge: "AQ", rpId: "fondly.test" };
const REGISTRATION = { id: "Aw", response: { clientDataJSON: "BA", attestationObject: "BQ" } };
const ASSERTION = { id: "Aw", response: { clientDataJSON: "BA", authenticatorData: "Bg", signature: "Bw" } };

function createNativeResponse(credential: object, prf?: object) {
  const response = { ...credential, type: "public-key", clientExtensionResults: { prf } };
  return IS_IOS ? response : JSON.stringify(response);
}

function setSystemVersion(iosVersion: string, androidApiLevel: number) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(IS_IOS ? iosVersion : androidApiLevel);
}

beforeEach(() => setSystemVersion("18.0", 34));

it("creates a platform credential with the PRF input in the platform's encoding", async () => {
  nativeModule.create.mockResolvedValue(createNativeResponse(REGISTRATION));

  await passkeys.createCredential(CREATION_OPTIONS, PRF_INPUT);

  const [requestJson, isPlatformKeyForced] = nativeModule.create.mock.lastCall;
  expect(JSON.parse(requestJson)).toEqual({ ...CREATION_OPTIONS, extensions: EXPECTED_EXTENSIONS });
  expect(isPlatformKeyForced).toBe(true);
});

it("requests an assertion with the PRF input in the platform's encoding", async () => {
  nativeModule.get.mockResolvedValue(createNativeResponse(ASSERTION));

  await passkeys.getCredential(REQUEST_OPTIONS, PRF_INPUT);

  const [requestJson] = nativeModule.get.mock.lastCall;
  expect(JSON.parse(requestJson)).toEqual({ ...REQUEST_OPTIONS, extensions: EXPECTED_EXTENSIONS });
});

it.each(["+/8=", "-_8"])("moves the PRF output %s out of both credentials", async (first) => {
  nativeModule.create.mockResolvedValue(createNativeResponse(REGISTRATION, { results: { first } }));
  nativeModule.get.mockResolvedValue(createNativeResponse(ASSERTION, { results: { first } }));
  const prfOutput = Uint8Array.of(251, 255);

  const registration = await passkeys.createCredential(CREATION_OPTIONS, PRF_INPUT);
  const assertion = await passkeys.getCredential(REQUEST_OPTIONS, PRF_INPUT);

  expect(registration).toEqual({ credential: REGISTRATION, prfOutput });
  expect(assertion).toEqual({ credential: ASSERTION, prfOutput });
});

it.each([undefined, { enabled: true }, { enabled: false, results: {} }, { results: { first: "" } }])(
  "gives no PRF output for the extension result %j",
  async (prf) => {
    nativeModule.get.mockResolvedValue(createNativeResponse(ASSERTION, prf));

    expect((await passkeys.getCredential(REQUEST_OPTIONS, PRF_INPUT)).prfOutput).toBeNull();
  },
);

it.each([
  ["UserCancelled", "cancelled"],
  ["NotSupported", "not-supported"],
  ["NoCreateOption", "no-provider"],
  ["NoCredentials", "no-passkey"],
  ["TimedOut", "timeout"],
  ["BadConfiguration", "misconfigured"],
  ["RequestFailed", "failed"],
  ["Interrupted", "failed"],
  ["NotConfigured", "failed"],
])("maps the native error %s to the reason %s", async (code, reason) => {
  nativeModule.create.mockRejectedValue({ code });

  await expect(passkeys.createCredential(CREATION_OPTIONS, PRF_INPUT)).rejects.toMatchObject({ reason });
});

it("reports no support on a system version without passkeys", () => {
  setSystemVersion("14.8", 27);

  expect(passkeys.isSupported()).toBe(false);
});

it("marks the prompt as a system dialog", async () => {
  nativeModule.get.mockResolvedValue(createNativeResponse(ASSERTION));
  const appStatus = createObservable<AppStatus>("active");
  const listener = jest.fn();
  subscribeToVisibility(appStatus, listener);

  const ceremony = passkeys.getCredential(REQUEST_OPTIONS, PRF_INPUT);
  appStatus.setValue("background");
  await ceremony;

  expect(listener).toHaveBeenCalledWith("behind-dialog");
});
