import type { ReactNode } from "react";

import { RootNavigator } from "@/layout/RootNavigator";
import { AppProviders } from "@/providers/AppProviders";

export { ErrorScreen as ErrorBoundary } from "@/screens/ErrorScreen";

// A screen opened by a link or an alert has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
