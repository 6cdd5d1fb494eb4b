import type { ReactNode } from "react";

import type { Caller } from "@/domain/call-choices";

/** A longer caller name is set in a smaller size. */
export const MAX_LARGE_NAME_LENGTH = 14;

export interface CallLayoutProps {
  caller: Caller;
  /** The line above the caller's name. */
  status: string;
  /** Leaves room for the keypad. */
  isCompact?: boolean;
  /** The controls, at the bottom. */
  children: ReactNode;
}

export interface IncomingViewProps {
  caller: Caller;
  onAnswer(): void;
  onDecline(): void;
}

export interface Toggle {
  isOn: boolean;
  onPress(): void;
}

export interface AnsweredViewProps {
  caller: Caller;
  durationText: string;
  speaker: Toggle;
  mute: Toggle;
  keypad: Toggle;
  onHangUp(): void;
}
