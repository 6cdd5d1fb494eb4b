import { createContext, type ReactNode, type Ref, use, useEffect, useState } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from "react-native-keyboard-controller";

/** The part of the viewport that a clearance must leave to the focused field. */
const FOCUSED_FIELD_HEIGHT = 90;

const SetClearanceContext = createContext<((height: number) => void) | null>(null);

/** While the caller is mounted, keeps up to `height` points below the focused field clear of the keyboard. */
export function useKeyboardClearance(height: number): void {
  const setClearance = use(SetClearanceContext);
  useEffect(() => {
    setClearance?.(height);
    return () => setClearance?.(0);
  }, [height, setClearance]);
}

interface FormScrollViewProps extends Omit<KeyboardAwareScrollViewProps, "onLayout"> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A `KeyboardAwareScrollView` whose `bottomOffset` a descendant can raise with `useKeyboardClearance`. */
export function FormScrollView({ bottomOffset = 0, ...scrollViewProps }: FormScrollViewProps): ReactNode {
  const [clearance, setClearance] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const maxClearance = Math.max(0, viewportHeight - keyboardHeight - FOCUSED_FIELD_HEIGHT);

  return (
    <SetClearanceContext value={setClearance}>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={bottomOffset + Math.min(clearance, maxClearance)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      />
    </SetClearanceContext>
  );
}
