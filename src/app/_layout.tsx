export { RootLayout as default } from "@/features/shell/RootLayout";
export { RootErrorBoundary as ErrorBoundary } from "@/features/shell/RootErrorBoundary";

/** Puts the tabs under a screen that a link opens, so that Back leads into the app. */
export const unstable_settings = { anchor: "(tabs)" };
