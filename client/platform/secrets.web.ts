// A browser has no keychain; its local storage is private to the origin.
export { readSetting as readSecret, writeSetting as writeSecret } from "./settings";
