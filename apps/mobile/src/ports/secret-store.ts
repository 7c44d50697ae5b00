export type SecretName = 'session' | 'storageKeys' | 'authFlow';

/** The iOS keychain or the Android keystore. Other secrets belong in the encrypted account storage. */
export interface SecretStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
