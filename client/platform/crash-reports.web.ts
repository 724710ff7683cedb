let sentry: Promise<typeof import("./sentry")> | undefined;

/** Sentry is heavy, so the page fetches it apart, and only when there is a DSN. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sentry = import("./sentry");
  sentry.then(({ startSentry }) => startSentry(dsn), console.error);
}

export function reportError(error: unknown): void {
  console.error(error);
  sentry?.then(({ sendToSentry }) => sendToSentry(error), console.error);
}
