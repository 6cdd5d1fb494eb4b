/** Anyone nearby can read the icon's menu, so the title does not mention a call. */
export const QUICK_ACTION_TITLE = "Standby";
