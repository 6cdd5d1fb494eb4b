import { addListener, setItems } from "expo-quick-actions";

import { createQuickAction } from "./quick-action";

jest.mock("expo-quick-actions", () => ({
  initial: { id: "rescue-call", params: { token: "launch-token" } },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

it("reports the action that launched the app to the first listener only", () => {
  const quickAction = createQuickAction();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  quickAction.onSelect(firstListener);
  quickAction.onSelect(secondListener);

  expect(firstListener.mock.calls).toEqual([["launch-token"]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it("reports the registered action while the app runs", async () => {
  const quickAction = createQuickAction();
  await quickAction.register("Standby", "new-token");
  const listener = jest.fn();
  quickAction.onSelect(listener);
  listener.mockClear();

  const [[registeredAction]] = jest.mocked(setItems).mock.lastCall;
  jest.mocked(addListener).mock.lastCall[0](registeredAction);

  expect(listener.mock.calls).toEqual([["new-token"]]);
});
