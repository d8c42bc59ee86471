import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { Platform } from "react-native";

export function createBrightnessSetter(): (isEnabled: boolean) => void {
  let userBrightness: number | null = null;
  let lastChange = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    userBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    if (userBrightness === null) return;
    // On Android, setting the old value would leave the window's override, which disables auto-brightness.
    if (Platform.OS === "android") await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(userBrightness);
    userBrightness = null;
  }

  return (isEnabled) => {
    // Changes run in order, so that leaving at once cannot restore before the raise has finished.
    lastChange = lastChange.then(isEnabled ? raiseBrightness : restoreBrightness).catch(console.warn);
  };
}
