import { nodeCipher } from "@test/fakes/cipher";

import { decryptRecord, decryptYear, encryptRecord, encryptYear } from "./record-encryption";

const RECORD = {
  id: "0b0f6c1e-5a43-4f0e-9d52-6f1f3f6a7c01",
  type: "flags",
  updatedAt: 1000,
  deletedAt: null,
  payload: '{"text":"Søren 🌹 こんにちは"}',
};
const SAVED_YEAR = { year: 2026, savedAt: 1000, payload: '{"dateCount":28}' };

const createKey = () => nodeCipher.importKey(nodeCipher.createRandomBytes(32));

it.each([
  ["a record", RECORD],
  ["a tombstone", { ...RECORD, deletedAt: 1000, payload: null }],
])("decrypts %s to what was encrypted", async (_description, { payload, ...header }) => {
  const key = await createKey();

  const record = await decryptRecord(key, await encryptRecord(key, { ...header, payload }));

  expect(record).toEqual({ ...header, fields: JSON.parse(payload) });
});

it.each([
  { id: "0b0f6c1e-5a43-4f0e-9d52-6f1f3f6a7c02" },
  { type: "reminders" },
  { updatedAt: 1001 },
  { deletedAt: 1000 },
  { ciphertext: "AAAA" },
])("does not decrypt a record changed to %j", async (change) => {
  const key = await createKey();
  const changedRecord = { ...(await encryptRecord(key, RECORD)), ...change };

  expect(await decryptRecord(key, changedRecord)).toEqual(changedRecord);
});

it("does not decrypt a record with another key", async () => {
  const record = await encryptRecord(await createKey(), RECORD);

  expect(await decryptRecord(await createKey(), record)).not.toHaveProperty("fields");
});

it.each([
  [{}, SAVED_YEAR],
  [{ year: 2025 }, null],
  [{ savedAt: 1001 }, null],
])("decrypts a saved year changed by %j to %j", async (change, expectedYear) => {
  const key = await createKey();

  expect(await decryptYear(key, { ...(await encryptYear(key, SAVED_YEAR)), ...change })).toEqual(
    expectedYear,
  );
});
