import "@expo/metro-runtime";

import { CONFIGURED_API_URL } from "@/api/apiUrl";
import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/createDeviceServices";

if (!CONFIGURED_API_URL) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

registerApp(createDeviceServices(CONFIGURED_API_URL));
