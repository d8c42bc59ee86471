import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { loadStores } from "@/stores/loadStores";
import { loadFonts } from "@/theme/fonts";

/** Holds the splash screen until the stores and fonts are loaded, and then returns true. */
export function useAppLaunch(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A font that fails to load must not keep the user from the schedule.
    void Promise.allSettled([loadStores(), loadFonts()]).then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, []);

  return isReady;
}
