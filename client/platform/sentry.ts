import { captureException, init, type ErrorEvent } from "@sentry/react-native";

export function startSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses with public tokens, console text and the labels of what was tapped.
    maxBreadcrumbs: 0,
    beforeSend: withoutUserData,
  });
}

export function sendToSentry(error: unknown): void {
  captureException(error);
}

/** A message may quote anything (a transcript, SQL parameters), so only types and stacks leave. */
function withoutUserData(event: ErrorEvent): ErrorEvent {
  const { message, logentry, request, user, extra, breadcrumbs, transaction, ...kept } = event;
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: "" }));
  return { ...kept, exception: { values } };
}
