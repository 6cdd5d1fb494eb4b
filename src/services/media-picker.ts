import type { PickedMedia } from "@/domain/picked-media";

export const MAX_PICKED_ITEM_COUNT = 50;

/** The system's photo picker, which needs no permission. A call rejects when the system cannot copy an item. */
export interface MediaPicker {
  /** Returns up to MAX_PICKED_ITEM_COUNT photos and videos, or none when the user cancels. */
  pickMedia(): Promise<PickedMedia[]>;
  /** Returns null when the user cancels. */
  pickImage(): Promise<PickedMedia | null>;
  /** Returns, once, the selection of a picker that was open when Android ended the app. */
  takePendingResult(): Promise<PickedMedia[]>;
}
