import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { reportError } from "./crash-reports";

const TASK_NAME = "sync";
// The least that either system allows. iOS often waits for the night.
const INTERVAL_MINUTES = 15;

/** Call as the entry file loads: the system starts the task with no screen mounted. */
export function defineBackgroundSync(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Harmless to repeat. */
export function scheduleBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
