import { Image } from "expo-image";
import { Platform } from "react-native";

import { createDeviceBoardServices } from "@/services/board/deviceBoardServices";

const services = createDeviceBoardServices();

test("capturePng passes no size on iOS, which would pad the picture instead of scaling it", async () => {
  const svg = { toDataURL: jest.fn((callback) => callback("AQID")) };
  const sizePx = { width: 1800, height: 900 };

  await services.capturePng(svg, sizePx);

  expect(svg.toDataURL.mock.lastCall[1]).toEqual(Platform.OS === "ios" ? undefined : sizePx);
});

test("capturePng decodes the native module's base64", async () => {
  const svg = { toDataURL: (callback) => callback("AQID") };

  expect([...(await services.capturePng(svg, { width: 1800, height: 900 }))]).toEqual([1, 2, 3]);
});

test("canDecodeImage is false when the decoder rejects the file", async () => {
  jest.spyOn(Image, "loadAsync").mockRejectedValueOnce(new Error("Unable to decode"));

  expect(await services.canDecodeImage("file:///notes.png")).toBe(false);
});
