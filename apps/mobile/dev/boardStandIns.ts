// react-native-svg and expo-image both run in a browser, so the preview uses the device's adapter.
export { createDeviceBoardServices as createBoardStandIns } from "@/services/board/deviceBoardServices";
