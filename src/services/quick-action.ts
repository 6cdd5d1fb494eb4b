/** The action in the menu of the app's icon. */
export interface QuickAction {
  /** Replaces the registered action. Each later selection reports `token`. */
  register(title: string, token: string): Promise<void>;
  unregister(): Promise<void>;
  /**
   * The first listener is called synchronously when the action launched the app. Android reports that selection again,
   * with the same token, whenever it recreates the app's task. Returns the unsubscribe function.
   */
  onSelect(listener: (token: string) => void): () => void;
}
