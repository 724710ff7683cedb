import * as SecureStore from "expo-secure-store";

// The background task runs while the phone is locked, when the default keychain class is shut.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

/** A key may hold letters, digits, ".", "-" and "_". Null erases. */
export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(key, OPTIONS)
    : SecureStore.setItemAsync(key, value, OPTIONS);
}
