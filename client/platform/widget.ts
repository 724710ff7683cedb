/** Only Android has the widget. */
export function registerWidget(): void {}
