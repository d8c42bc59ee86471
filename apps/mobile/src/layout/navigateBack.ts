import { router } from "expo-router";

/** A screen opened by a link or an alert may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
