import { sendToSentry, startSentry } from "./sentry";

/** Off without a DSN. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) startSentry(dsn);
}

/** Returns at once: Sentry sends in the background. */
export function reportError(error: unknown): void {
  console.error(error);
  sendToSentry(error);
}
