export interface EventBuffer<Event> {
  emit(event: Event): void;
  /** Synchronously delivers the event that arrived without a listener, if any. Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

/** Holds the latest event until a listener subscribes, so that the event that launched the app is handled once. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const listeners = new Set<(event: Event) => void>();
  let pendingEvents: Event[] = [];
  return {
    emit(event) {
      if (listeners.size === 0) pendingEvents = [event];
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach((event) => listener(event));
      return () => void listeners.delete(listener);
    },
  };
}
