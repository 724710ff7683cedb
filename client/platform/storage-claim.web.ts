// Long enough for the page that a reload replaces to let go.
const PATIENCE_MS = 2_000;

let claimed: Promise<void> | null = null;

/**
 * Makes this tab the owner of the SQLite files until it closes, or rejects if another is.
 * expo-sqlite's worker never recovers from finding them taken, so it must not start before this.
 */
export function claimStorage(): Promise<void> {
  claimed ??= new Promise<void>((resolve, reject) => {
    navigator.locks
      .request("sqlite-files", { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((cause: unknown) => {
        claimed = null;
        reject(new Error("The database is open in another tab", { cause }));
      });
  });
  return claimed;
}
