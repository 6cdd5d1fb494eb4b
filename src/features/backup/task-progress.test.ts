import { trackProgress } from "./task-progress";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it("reports progress once per time slice", async () => {
  const onProgress = jest.fn();
  const addProgress = trackProgress(100, { onProgress });

  await addProgress(10);
  jest.advanceTimersByTime(100);
  await Promise.all([addProgress(15), jest.runAllTimersAsync()]);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it("lets a pending cancellation run at the end of a time slice", async () => {
  const controller = new AbortController();
  const addProgress = trackProgress(100, { signal: controller.signal });
  jest.advanceTimersByTime(100);
  setTimeout(() => controller.abort(), 0);

  await expect(Promise.all([addProgress(1), jest.runAllTimersAsync()])).rejects.toThrow("aborted");
});
