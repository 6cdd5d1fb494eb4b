/** The action in the menu of the app's icon. */
export interface QuickAction {
  register(title: string): Promise<void>;
  unregister(): Promise<void>;
  /** The first listener is called synchronously when the action launched the app. Returns the unsubscribe function. */
  onSelect(listener: () => void): () => void;
}
