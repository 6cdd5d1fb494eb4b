import {
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

import { authenticator } from "./authenticator";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(3);
});

it.each([
  { level: 0, types: [2], expectedMethod: "none" },
  { level: 1, types: [2], expectedMethod: "passcode" },
  { level: 3, types: [2], expectedMethod: Platform.OS === "ios" ? "face-id" : "biometrics" },
  { level: 3, types: [1], expectedMethod: Platform.OS === "ios" ? "touch-id" : "biometrics" },
])("maps level $level with types $types to $expectedMethod", async ({ level, types, expectedMethod }) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await authenticator.getUnlockMethod()).toBe(expectedMethod);
});

it("prompts without disabling the passcode fallback", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticateOwner("Unlock")).toBe("approved");
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock", requireConfirmation: false });
});

it.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["app_cancel", "cancelled"],
  ["lockout", "locked-out"],
  ["not_enrolled", "failed"],
  ["unknown: -1004, User interaction required.", "failed"],
])("maps the error %j to %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticateOwner("Unlock")).toBe(expectedResult);
});

it("maps a native exception to failed", async () => {
  authenticateAsync.mockRejectedValue(new Error("MissingActivity"));

  expect(await authenticator.authenticateOwner("Unlock")).toBe("failed");
});

it("does not prompt on a device without a passcode", async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await authenticator.authenticateOwner("Unlock")).toBe("no-passcode");
  expect(authenticateAsync).not.toHaveBeenCalled();
});
