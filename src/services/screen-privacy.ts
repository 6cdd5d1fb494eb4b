export interface ScreenPrivacy {
  /** Hides the current window's content from the app switcher, without waiting for JavaScript. */
  protectAppSwitcher(): Promise<void>;
  /** Blocks screenshots and recordings until every `key` has been allowed again. */
  blockScreenCapture(key: string): Promise<void>;
  allowScreenCapture(key: string): Promise<void>;
  clearImageCaches(): Promise<void>;
}
