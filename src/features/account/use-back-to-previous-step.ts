import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While `hasPreviousStep`, the back buttons and the back gesture call `showPreviousStep` and keep the screen open. */
export function useBackToPreviousStep(hasPreviousStep: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      showPreviousStep();
    } else {
      navigation.dispatch(action);
    }
  });
}
