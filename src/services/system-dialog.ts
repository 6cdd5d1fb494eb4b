import type { Observable } from "./observable";
import type { AppStatus } from "./services";

export type AppVisibility = AppStatus | "behind-dialog";

let openDialogCount = 0;

/**
 * Runs a call that shows system UI: a picker, the share sheet, a permission or biometric prompt. On Android such UI
 * sends the app to the background although the user has not left it.
 */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await showDialog();
  } finally {
    openDialogCount -= 1;
  }
}

/**
 * Reports each change of `appStatus`, and a direct change from "active" to "background" during a system dialog as
 * "behind-dialog". Only Android makes that change. iOS reaches "background" through "inactive", and only when the
 * user has left.
 */
export function subscribeToVisibility(
  appStatus: Observable<AppStatus>,
  listener: (visibility: AppVisibility) => void,
): () => void {
  let previousStatus = appStatus.getValue();
  return appStatus.subscribe((status) => {
    const isBehindDialog = openDialogCount > 0 && previousStatus === "active" && status === "background";
    previousStatus = status;
    listener(isBehindDialog ? "behind-dialog" : status);
  });
}
