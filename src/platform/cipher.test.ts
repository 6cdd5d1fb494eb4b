import { nodeCipher } from "@test/fakes/cipher";

import { cipher } from "./cipher";

// expo-crypto's WebCrypto module takes the same arguments as its native modules.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

const KEY_BYTES = new Uint8Array(32).fill(7);

// The lengths give base64 with two, one and no padding characters.
describe.each(["Søren 🌹", "Søren 🌹!", "Søren 🌹!!"])("the text %j", (text) => {
  it("is encrypted in the format of the other tests' cipher", async () => {
    const sealedBase64 = await (await cipher.importKey(KEY_BYTES)).encryptText(text, "header");

    expect(await (await nodeCipher.importKey(KEY_BYTES)).decryptText(sealedBase64, "header")).toBe(text);
  });

  it("is decrypted from that format", async () => {
    const sealedBase64 = await (await nodeCipher.importKey(KEY_BYTES)).encryptText(text, "header");

    expect(await (await cipher.importKey(KEY_BYTES)).decryptText(sealedBase64, "header")).toBe(text);
  });
});

it("rejects text that was encrypted with other additional data", async () => {
  const key = await cipher.importKey(KEY_BYTES);
  const sealedBase64 = await key.encryptText("Maya", "header");

  await expect(key.decryptText(sealedBase64, "other header")).rejects.toBeDefined();
});
