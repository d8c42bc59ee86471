import { z } from "zod";

import { ApiError, type HttpClient, sendRequest } from "./httpClient";
import type { ApiSchemas } from "./types";

export type AlertPayload = ApiSchemas["AlertPayload"];
export type AlertPrefs = ApiSchemas["AlertPrefs"];
export type AlertType = ApiSchemas["AlertType"];
export type DeviceRegistration = ApiSchemas["DeviceRegistration"];
export type LiveDisplayContent = ApiSchemas["LiveDisplayContent"];
export type LiveDisplayMatch = ApiSchemas["LiveDisplayMatch"];
export type LiveDisplayState = ApiSchemas["LiveDisplayState"];
export type LiveDisplayTeam = ApiSchemas["LiveDisplayTeam"];
type RegistrationResult = ApiSchemas["RegistrationResult"];

const NO_CONTENT = 204;

const registrationResultSchema: z.ZodType<RegistrationResult> = z.object({ pushAvailable: z.boolean() });

export async function registerDevice(
  client: HttpClient,
  body: DeviceRegistration
): Promise<RegistrationResult> {
  const { data } = await sendRequest((signal) => client.POST("/devices", { body, signal }));
  return registrationResultSchema.parse(data);
}

export async function deleteDevice(client: HttpClient, deviceId: string): Promise<void> {
  const { response } = await sendRequest((signal) =>
    client.DELETE("/devices/{deviceId}", { params: { path: { deviceId } }, signal })
  );
  // A Wi-Fi sign-in page answers 200.
  if (response.status !== NO_CONTENT) throw new ApiError(response.status);
}
