// A closed tab runs nothing.
export function defineBackgroundSync(): void {}

export async function scheduleBackgroundSync(): Promise<void> {}
