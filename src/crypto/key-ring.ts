import type { Database, Reader, Transaction } from "@/db/database";
import { deleteLocalMediaRow, findWrappedKey, hasWrappedKeys } from "@/db/file-keys";
import { readSetting, writeSetting } from "@/db/settings";
import { resetSyncState } from "@/db/sync-state";
import { KEY_STATE_SETTING, type KeyState } from "@/domain/key-state";

import { type FileKey, unwrapFileKey, wrapFileKey } from "./file-key";
import { listUnreadableMediaIds, rewrapFileKeys } from "./rewrap-file-keys";
import { generateRootSecret, type RootSecret } from "./root-secret";
import { deleteSecretsExcept, type KeyServices, loadSecret, storeSecret } from "./secret-storage";

/** The journal has file keys whose root secret is not in the keychain, as on a restored phone. */
export class MissingSecretError extends Error {
  override name = "MissingSecretError";
}

export interface MissingSecret {
  secretId: string;
  /** The media items that only this secret can decrypt. */
  unreadableItemCount: number;
}

/** Only `wrapFileKey` may be called inside a database transaction. The other methods open their own. */
export interface KeyRing {
  /** Returns null when the journal has no secret yet, or its secret is missing. Never creates one. */
  readRootSecret(): Promise<RootSecret | null>;
  /**
   * Returns the secret to show or to use for an account, and creates it on first use.
   * Rejects with `MissingSecretError` when `findMissingSecret` has a result.
   */
  ensureRootSecret(): Promise<RootSecret>;
  /** Returns the secret whose recovery code the user has to enter, or null when none is needed. */
  findMissingSecret(): Promise<MissingSecret | null>;
  /** Call it in the transaction that writes the media row, so that the secret cannot change in between. */
  wrapFileKey(transaction: Transaction, fileKey: FileKey): Promise<string>;
  /** Rejects with `MissingSecretError` when the active secret does not unwrap the key. */
  readFileKey(mediaId: string): Promise<FileKey>;
  /**
   * Makes `newSecret` the journal's secret and rewraps every file key, atomically. Rejects with
   * `MissingSecretError`, and changes nothing, when that would discard ciphertext of another, missing secret.
   */
  replaceRootSecret(newSecret: RootSecret): Promise<void>;
  /** Continues with a new secret, and discards the items that only the missing one can decrypt. */
  abandonMissingSecret(): Promise<void>;
  /** Deletes every root secret in the keychain that the journal does not name. */
  deleteUnusedSecrets(): Promise<void>;
}

interface Keys extends KeyState {
  activeSecret: RootSecret | null;
}

/** The database names the active secret, so any number of key rings on one database agree. */
export function createKeyRing(database: Database, services: KeyServices): KeyRing {
  const { cipher, secureStore } = services;
  let cachedSecret: RootSecret | null = null;

  async function readKeys(reader: Reader): Promise<Keys> {
    const state = await readSetting(reader, KEY_STATE_SETTING);
    if (state.activeSecretId === null) return { ...state, activeSecret: null };

    if (cachedSecret?.id !== state.activeSecretId)
      cachedSecret = await loadSecret(services, state.activeSecretId);
    const missingSecretId = state.missingSecretId ?? (cachedSecret ? null : state.activeSecretId);
    return { ...state, missingSecretId, activeSecret: cachedSecret };
  }

  async function findMissingSecret(reader: Reader): Promise<MissingSecret | null> {
    const { activeSecret, missingSecretId, isSecretDisclosed } = await readKeys(reader);
    if (missingSecretId === null || !(await hasWrappedKeys(reader))) return null;

    const unreadableItemCount = (await listUnreadableMediaIds(reader, activeSecret)).length;
    // Nobody can enter a code that was never shown, and without ciphertext it protects nothing.
    return isSecretDisclosed || unreadableItemCount > 0
      ? { secretId: missingSecretId, unreadableItemCount }
      : null;
  }

  // The keychain write precedes the commit, and the old item outlives it, so a crash leaves the named secret stored.
  async function activateSecret(transaction: Transaction, newSecret: RootSecret): Promise<void> {
    const { activeSecret, missingSecretId } = await readKeys(transaction);
    if (activeSecret?.id !== newSecret.id || missingSecretId !== null) {
      await storeSecret(secureStore, newSecret);
      await rewrapFileKeys(transaction, cipher, activeSecret, newSecret);
    }
    await writeSetting(transaction, KEY_STATE_SETTING, {
      activeSecretId: newSecret.id,
      missingSecretId: null,
      isSecretDisclosed: true,
    });
  }

  function deleteUnusedSecrets(): Promise<void> {
    // Holding the database mutex excludes a transaction that has stored a secret but not yet committed its id.
    return database.readSnapshot(async (reader) => {
      const { activeSecretId } = await readSetting(reader, KEY_STATE_SETTING);
      await deleteSecretsExcept(secureStore, activeSecretId);
    });
  }

  return {
    async readRootSecret() {
      const { activeSecret, missingSecretId } = await database.readSnapshot(readKeys);
      return missingSecretId === null ? activeSecret : null;
    },

    ensureRootSecret: () =>
      database.runTransaction(async (transaction) => {
        const missingSecret = await findMissingSecret(transaction);
        if (missingSecret)
          throw new MissingSecretError(`The keychain lacks secret ${missingSecret.secretId}`);

        const secret = (await readKeys(transaction)).activeSecret ?? (await generateRootSecret(cipher));
        await activateSecret(transaction, secret);
        return secret;
      }),

    findMissingSecret: () => database.readSnapshot(findMissingSecret),

    async wrapFileKey(transaction, fileKey) {
      const { activeSecret, ...state } = await readKeys(transaction);
      if (activeSecret) return wrapFileKey(activeSecret, fileKey);

      // `state.missingSecretId` keeps a lost secret on record, and its wrapped keys stay as they are.
      const secret = await generateRootSecret(cipher);
      await storeSecret(secureStore, secret);
      await writeSetting(transaction, KEY_STATE_SETTING, { ...state, activeSecretId: secret.id });
      return wrapFileKey(secret, fileKey);
    },

    readFileKey: (mediaId) =>
      database.readSnapshot(async (reader) => {
        const wrappedFileKey = await findWrappedKey(reader, mediaId);
        if (wrappedFileKey === null) throw new Error(`media has no row with id ${mediaId}`);

        const { activeSecret } = await readKeys(reader);
        const fileKey = activeSecret && (await unwrapFileKey(activeSecret, mediaId, wrappedFileKey));
        if (!fileKey)
          throw new MissingSecretError(`No stored secret unwraps the file key of media ${mediaId}`);
        return fileKey;
      }),

    async replaceRootSecret(newSecret) {
      await database.runTransaction(async (transaction) => {
        const missing = await findMissingSecret(transaction);
        if (missing && missing.secretId !== newSecret.id && missing.unreadableItemCount > 0) {
          throw new MissingSecretError(
            `${missing.unreadableItemCount} items need secret ${missing.secretId}`,
          );
        }
        await activateSecret(transaction, newSecret);
      });
      await deleteUnusedSecrets();
    },

    async abandonMissingSecret() {
      await database.runTransaction(async (transaction) => {
        const { activeSecret } = await readKeys(transaction);
        for (const mediaId of await listUnreadableMediaIds(transaction, activeSecret)) {
          await deleteLocalMediaRow(transaction, mediaId);
        }
        // If a later sign-in returns the secret, a full pull brings the discarded rows back.
        await resetSyncState(transaction);
        await activateSecret(transaction, activeSecret ?? (await generateRootSecret(cipher)));
      });
    },

    deleteUnusedSecrets,
  };
}
