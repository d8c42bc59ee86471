import "@expo/metro-runtime";

import { Platform } from "react-native";

import { CONFIGURED_API_URL } from "@/api/apiUrl";
import { registerApp } from "@/registerApp";
import type * as DeviceModule from "@/services/createDeviceServices";

import type * as BrowserModule from "./createBrowserServices";

const DEV_SERVER_PORT = 8000;

// On a phone, `location` is the address of the computer that runs Metro.
const apiUrl = CONFIGURED_API_URL ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;

/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate native modules in the browser. */
registerApp(
  Platform.OS === "web"
    ? (require("./createBrowserServices") as typeof BrowserModule).createBrowserServices(apiUrl)
    : (require("@/services/createDeviceServices") as typeof DeviceModule).createDeviceServices(apiUrl)
);
