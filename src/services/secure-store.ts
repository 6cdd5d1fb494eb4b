/** The device keychain. A name holds only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
