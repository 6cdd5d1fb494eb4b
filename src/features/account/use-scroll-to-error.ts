import { type RefObject, useEffect, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** Returns the `scrollViewRef` of a screen whose error notice is at the top, and scrolls there on each `error`. */
export function useScrollToError(error: Error | null): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (error) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [error]);
  return scrollViewRef;
}
