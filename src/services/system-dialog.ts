import type { Observable } from "./observable";
import type { AppStatus } from "./services";

export type AppVisibility = AppStatus | "behind-dialog";

let openDialogCount = 0;

/**
 * Runs a call that shows system UI: a picker, the share sheet, a permission or biometric prompt. Such UI takes the
 * app out of the foreground although the user has not left it.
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
 * Reports each change of `appStatus`, as "behind-dialog" where a system dialog explains it. A dialog causes one step
 * from "active": to "inactive" on iOS, to "background" on Android. A further step means that the user has left.
 */
export function subscribeToVisibility(
  appStatus: Observable<AppStatus>,
  listener: (visibility: AppVisibility) => void,
): () => void {
  let previousStatus = appStatus.getValue();
  return appStatus.subscribe((status) => {
    const isBehindDialog = previousStatus === "active" && openDialogCount > 0;
    previousStatus = status;
    listener(isBehindDialog ? "behind-dialog" : status);
  });
}
