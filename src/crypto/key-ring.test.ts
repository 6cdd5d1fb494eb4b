import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { addKeyedMedia, addVaultedMedia, createVaultDevice, readMediaBytes } from "@test/factories/vault";

import { deleteRecord } from "@/db/records";

import { createKeyRing, MissingSecretError } from "./key-ring";
import { generateRootSecret } from "./root-secret";
import { setMediaVaulted } from "./vault-moves";

const listSecretNames = ({ services }) =>
  [...services.secureStore.secrets.keys()].filter((name) => name.startsWith("root-secret."));

const listMediaRows = ({ database }) => database.selectRows("SELECT * FROM media ORDER BY rowid");

/** Empties the keychain, as a restore to another phone can, and returns the restarted app's key ring. */
function clearKeychain({ database, services }) {
  services.secureStore.secrets.clear();
  return createKeyRing(database, services);
}

describe("the root secret", () => {
  it("is not created by reading", async () => {
    const device = await createVaultDevice();

    expect(await device.keyRing.readRootSecret()).toBeNull();
    expect(listSecretNames(device)).toEqual([]);
  });

  it("is created once by concurrent callers", async () => {
    const { database, services } = await createVaultDevice();

    const secrets = await Promise.all(
      [1, 2, 3].map(() => createKeyRing(database, services).ensureRootSecret()),
    );

    expect(new Set(secrets.map(({ id }) => id)).size).toBe(1);
  });

  it("is not inherited from a keychain that outlived an uninstall", async () => {
    const { keyRing, services } = await createVaultDevice();
    const oldSecret = await keyRing.ensureRootSecret();
    const reinstalledKeyRing = createKeyRing((await createVaultDevice()).database, services);

    const newSecret = await reinstalledKeyRing.ensureRootSecret();
    await reinstalledKeyRing.deleteUnusedSecrets();

    expect(newSecret.id).not.toBe(oldSecret.id);
    expect(listSecretNames({ services })).toEqual([`root-secret.${newSecret.id}`]);
  });

  it("is not replaced when the keychain cannot be read", async () => {
    const device = await createVaultDevice();
    const secret = await device.keyRing.ensureRootSecret();
    jest
      .spyOn(device.services.secureStore, "readSecret")
      .mockRejectedValueOnce(new Error("keychain is locked"));
    const keyRing = createKeyRing(device.database, device.services);

    await expect(keyRing.ensureRootSecret()).rejects.toThrow("keychain is locked");
    expect((await keyRing.ensureRootSecret()).id).toBe(secret.id);
  });
});

describe("replacing the secret", () => {
  it("keeps Vault items readable, deleted ones too, and deletes the old secret", async () => {
    const device = await createVaultDevice();
    const item = await addVaultedMedia(device, device.profileId);
    await device.database.runTransaction((transaction) => deleteRecord(transaction, "media", item.id));
    const newSecret = await generateRootSecret(device.services.cipher);

    await device.keyRing.replaceRootSecret(newSecret);

    expect(await readMediaBytes(device, item.id)).toEqual(item.original);
    expect(listSecretNames(device)).toEqual([`root-secret.${newSecret.id}`]);
  });

  it("changes no column but wrappedFileKey", async () => {
    const device = await createVaultDevice();
    await addKeyedMedia(device, device.profileId);
    const [row] = await listMediaRows(device);

    await device.keyRing.replaceRootSecret(await generateRootSecret(device.services.cipher));

    expect(await listMediaRows(device)).toEqual([
      { ...row, wrappedFileKey: expect.not.stringContaining(row.wrappedFileKey) },
    ]);
  });

  it.each([
    ["storing the new secret", ({ secureStore }) => jest.spyOn(secureStore, "writeSecret")],
    [
      "rewrapping",
      (_services, { wrappingKey }) => {
        const { encryptBytes } = wrappingKey;
        return jest.spyOn(wrappingKey, "encryptBytes").mockImplementationOnce(encryptBytes);
      },
    ],
    ["deleting the old secret", ({ secureStore }) => jest.spyOn(secureStore, "deleteSecret")],
  ])("keeps every item readable when it is interrupted while %s", async (_step, spyOnStep) => {
    const device = await createVaultDevice();
    const items = [
      await addVaultedMedia(device, device.profileId),
      await addVaultedMedia(device, device.profileId),
    ];
    const newSecret = await generateRootSecret(device.services.cipher);
    spyOnStep(device.services, newSecret).mockRejectedValue(new Error("terminated"));

    await expect(device.keyRing.replaceRootSecret(newSecret)).rejects.toThrow("terminated");

    for (const item of items) expect(await readMediaBytes(device, item.id)).toEqual(item.original);
  });
});

describe("a Vault whose secret is missing", () => {
  async function createRestoredDevice() {
    const device = await createVaultDevice();
    const plainItem = await addKeyedMedia(device, device.profileId);
    const vaultedItem = await addVaultedMedia(device, device.profileId);
    const secret = await device.keyRing.ensureRootSecret();
    return { ...device, keyRing: clearKeychain(device), plainItem, vaultedItem, secret };
  }

  it("still asks for the secret after an import", async () => {
    const device = await createRestoredDevice();

    await addKeyedMedia(device, device.profileId);

    expect(await device.keyRing.findMissingSecret()).toEqual({
      secretId: device.secret.id,
      unreadableItemCount: 1,
    });
    expect(await device.keyRing.readRootSecret()).toBeNull();
    await expect(device.keyRing.ensureRootSecret()).rejects.toThrow(MissingSecretError);
  });

  it("refuses a different secret", async () => {
    const { keyRing, services } = await createRestoredDevice();

    await expect(keyRing.replaceRootSecret(await generateRootSecret(services.cipher))).rejects.toThrow(
      MissingSecretError,
    );
  });

  it("reads old items and those imported meanwhile once the secret is back", async () => {
    const device = await createRestoredDevice();
    const newItem = await addKeyedMedia(device, device.profileId);
    const newFileKey = await device.keyRing.readFileKey(newItem.id);

    await device.keyRing.replaceRootSecret(device.secret);

    expect(await readMediaBytes(device, device.vaultedItem.id)).toEqual(device.vaultedItem.original);
    expect(await device.keyRing.readFileKey(newItem.id)).toEqual(newFileKey);
  });

  it("discards only the unreadable items when the secret is abandoned, and writes no tombstone", async () => {
    const device = await createRestoredDevice();

    await device.keyRing.abandonMissingSecret();

    expect(await listMediaRows(device)).toMatchObject([{ id: device.plainItem.id }]);
    expect(await device.database.selectRows("SELECT id FROM tombstones")).toEqual([]);
    expect(await device.keyRing.findMissingSecret()).toBeNull();
  });

  it("gets the discarded items back from an account whose secret returns later", async () => {
    const device = await createVaultDevice();
    const { id } = await addVaultedMedia(device, device.profileId);
    const secret = await device.keyRing.ensureRootSecret();
    await signInTestDevices(device);
    await syncTestDevices(device);
    await clearKeychain(device).abandonMissingSecret();
    expect(await listMediaRows(device)).toEqual([]);

    await device.keyRing.replaceRootSecret(secret);
    await signInTestDevices(device);
    await syncTestDevices(device);

    expect(await listMediaRows(device)).toMatchObject([{ id, vaulted: 1, deletedAt: null }]);
  });
});

describe("ordinary photos whose secret is missing", () => {
  it("can move to the Vault without a code that was never shown", async () => {
    const device = await createVaultDevice();
    const item = await addKeyedMedia(device, device.profileId);

    await clearKeychain(device).ensureRootSecret();
    await setMediaVaulted(device.database, device.services, item.id, true);

    expect(await readMediaBytes(device, item.id)).toEqual(item.original);
  });

  it("get a new remoteKey with their new file key, and keep updatedAt", async () => {
    const device = await createVaultDevice();
    await addKeyedMedia(device, device.profileId);
    const [{ remoteKey, updatedAt }] = await listMediaRows(device);

    await clearKeychain(device).ensureRootSecret();

    expect(await listMediaRows(device)).toMatchObject([
      { updatedAt, remoteKey: expect.not.stringContaining(remoteKey) },
    ]);
  });

  it("keep their keys when the secret may belong to an account", async () => {
    const device = await createVaultDevice();
    await addKeyedMedia(device, device.profileId);
    const secret = await device.keyRing.ensureRootSecret();

    expect(await clearKeychain(device).findMissingSecret()).toEqual({
      secretId: secret.id,
      unreadableItemCount: 0,
    });
  });
});
