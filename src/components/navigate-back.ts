import { router } from "expo-router";

/** A screen opened from a link or a notification can be the only one on the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
