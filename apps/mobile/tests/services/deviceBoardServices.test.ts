import { Image } from "expo-image";
import { PixelRatio, Platform } from "react-native";

import { createDeviceBoardServices } from "@/services/board/deviceBoardServices";

const services = createDeviceBoardServices();

test("capturePng asks for the same number of pixels on both platforms, and decodes the result", async () => {
  const svg = { toDataURL: jest.fn((callback) => callback("AQID")) };

  const bytes = await services.capturePng(svg, { width: 1800, height: 900 });

  const nativeScale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  expect(svg.toDataURL.mock.calls[0][1].width * nativeScale).toBe(1800);
  expect([...bytes]).toEqual([1, 2, 3]);
});

test("canDecodeImage is false when the decoder rejects the file", async () => {
  jest.spyOn(Image, "loadAsync").mockRejectedValueOnce(new Error("Unable to decode"));

  expect(await services.canDecodeImage("file:///notes.png")).toBe(false);
});
