import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { SecureStore } from "@/services/secure-store";

// A THIS_DEVICE_ONLY class would leave the Vault unreadable on a restored iPhone, and `requireAuthentication`
// would discard the value when the user enrols another face or finger.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore: SecureStore = {
  readSecret: (name) => getItemAsync(name, KEYCHAIN_OPTIONS),
  writeSecret: (name, value) => setItemAsync(name, value, KEYCHAIN_OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, KEYCHAIN_OPTIONS),
};
