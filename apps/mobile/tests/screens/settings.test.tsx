import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { COLORS } from "@/theme/colors";

import { advanceTime, renderApp } from "../support/renderApp";

const getTitle = () => screen.getByRole("heading", { name: "Settings" });

test("the theme is dark by default", async () => {
  await renderApp({ path: "/settings" });

  expect(getTitle()).toHaveStyle({ color: COLORS.dark.text });
});

test("the light theme survives a relaunch", async () => {
  const app = await renderApp({ path: "/settings" });

  await fireEvent.press(screen.getByRole("radio", { name: "Light" }));
  await app.relaunch("/settings");

  expect(getTitle()).toHaveStyle({ color: COLORS.light.text });
});

test("a failed write is shown to the user", async () => {
  await renderApp({ path: "/settings" });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await fireEvent.press(screen.getByRole("radio", { name: "Light" }));
  await advanceTime();

  expect(screen.getByText("Couldn't save to this device")).toBeOnTheScreen();
});

test("About links to Nexus", async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderApp({ path: "/settings" });

  await fireEvent.press(screen.getByRole("link", { name: /Nexus/ }));

  expect(Linking.openURL).toHaveBeenCalledWith("https://frc.nexus");
});
