export function createFakeScreenPrivacy() {
  const blockingKeys = new Set<string>();
  return {
    protectAppSwitcher: jest.fn(async () => {}),
    blockScreenCapture: jest.fn(async (key: string) => void blockingKeys.add(key)),
    allowScreenCapture: async (key: string) => void blockingKeys.delete(key),
    clearImageCaches: jest.fn(async () => {}),
    isCaptureBlocked: () => blockingKeys.size > 0,
  };
}
