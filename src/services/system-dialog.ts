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

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
