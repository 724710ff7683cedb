import { fakeExpoModule, settle } from "./testing/native";

const taskManager = fakeExpoModule("ExpoTaskManager", {
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn(),
});
const scheduler = fakeExpoModule("ExpoBackgroundTask", {
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
});
jest.mock("./crash-reports", () => ({ reportError: jest.fn() }));

const { BackgroundTaskResult } = jest.requireActual("expo-background-task");
const { defineBackgroundSync, scheduleBackgroundSync } = jest.requireActual("./background");

/** Schedules the task and runs it as the system would. Returns what the system is told. */
async function runInBackground(task) {
  defineBackgroundSync(task);
  await scheduleBackgroundSync();
  const [taskName] = scheduler.registerTaskAsync.mock.lastCall;
  taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { taskName, eventId: "1" } });
  await settle();
  return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

it("runs the sync as often as the system allows", async () => {
  const sync = jest.fn(async () => {});
  expect(await runInBackground(sync)).toBe(BackgroundTaskResult.Success);
  expect(sync).toHaveBeenCalledTimes(1);
  expect(scheduler.registerTaskAsync.mock.lastCall[1]).toEqual({ minimumInterval: 15 });
});

it("reports a sync that throws, and tells the system", async () => {
  const error = new Error("disk full");
  expect(await runInBackground(() => Promise.reject(error))).toBe(BackgroundTaskResult.Failed);
  expect(jest.requireMock("./crash-reports").reportError).toHaveBeenCalledWith(error);
});
