import type { CallChoices } from "@/domain/call-choices";

export interface ChoiceSheetProps {
  choices: CallChoices;
  onClose(): void;
}
