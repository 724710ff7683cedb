import AsyncStorage from "@react-native-async-storage/async-storage";

export function readSetting(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Null erases. */
export function writeSetting(key: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
}
