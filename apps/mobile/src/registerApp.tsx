import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { type Services, ServicesContext } from "@/services/services";

const routeContext = require.context("../app");

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
