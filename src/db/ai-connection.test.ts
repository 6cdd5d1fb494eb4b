import { eraseJournal } from "@/sync/erase-journal";
import { addAiKey, TEST_API_KEYS } from "@test/factories/ai";
import { createFakeServices } from "@test/fakes/services";

import { deleteOrphanedAiKey, readAiConnection, updateAiConnection } from "./ai-connection";
import { openDatabase } from "./open-database";

const CHOICES = { model: "gpt-5.4", consentedFeatures: ["date-ideas"] };

async function createDeviceWithKey() {
  const services = createFakeServices();
  const database = await openDatabase(services);
  await addAiKey({ database, services });
  await database.runTransaction((transaction) => updateAiConnection(transaction, CHOICES));
  return { database, services, secureStore: services.secureStore };
}

it("keeps the model and consents when the key is replaced for the same provider", async () => {
  const device = await createDeviceWithKey();
  await addAiKey(device, "openai");
  expect(await readAiConnection(device.database, device.secureStore)).toMatchObject(CHOICES);
});

it("drops the old key, model and consents when the provider changes", async () => {
  const device = await createDeviceWithKey();

  await addAiKey(device, "anthropic");

  expect([...device.secureStore.secrets]).toEqual([["ai-key", `anthropic:${TEST_API_KEYS.anthropic}`]]);
  expect(await readAiConnection(device.database, device.secureStore)).toEqual({
    provider: "anthropic",
    model: "claude-haiku-5-5",
    consentedFeatures: [],
  });
});

it("keeps the previous key in use when the keychain write fails", async () => {
  const device = await createDeviceWithKey();
  jest.spyOn(device.secureStore, "writeSecret").mockRejectedValue(new Error("locked"));

  await expect(addAiKey(device, "anthropic")).rejects.toThrow("locked");

  expect(await readAiConnection(device.database, device.secureStore)).toMatchObject({ provider: "openai" });
});

it("has no connection on a restored phone whose keychain is empty", async () => {
  const { database, secureStore } = await createDeviceWithKey();
  secureStore.secrets.clear();
  expect(await readAiConnection(database, secureStore)).toBeNull();
});

it("keeps a key that the database knows at launch", async () => {
  const { database, secureStore } = await createDeviceWithKey();
  await deleteOrphanedAiKey(database, secureStore);
  expect(secureStore.secrets.has("ai-key")).toBe(true);
});

it("removes the key and its consents when the journal is erased", async () => {
  const device = await createDeviceWithKey();

  await eraseJournal(device.database, device.services);

  expect(device.secureStore.secrets.has("ai-key")).toBe(false);
  await addAiKey(device);
  expect((await readAiConnection(device.database, device.secureStore)).consentedFeatures).toEqual([]);
});
