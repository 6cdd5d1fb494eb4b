import { createHash, hkdfSync } from "node:crypto";

import { nodeCipher } from "@test/fakes/cipher";

import { PRF_INPUT, wrapRootSecret } from "./passkey-wrapping";
import { generateRootSecret } from "./root-secret";

// A change to either format would make every stored passkey ask for the recovery code.
it("evaluates the PRF on the documented input", () => {
  expect(Buffer.from(PRF_INPUT)).toEqual(createHash("sha256").update("fondly/v1/passkey-prf-input").digest());
});

it("seals the root secret under the documented key and additional data", async () => {
  const secret = await generateRootSecret(nodeCipher);
  const prfOutput = new Uint8Array(32).fill(7);
  const label = Buffer.from("fondly/v1/wrapped-root-secret");

  const wrappedSecret = await wrapRootSecret(nodeCipher, prfOutput, secret);

  const key = await nodeCipher.importKey(new Uint8Array(hkdfSync("sha256", prfOutput, "", label, 32)));
  expect(await key.decryptBytes(Buffer.from(wrappedSecret, "base64"), label)).toEqual(secret.bytes);
});
