import type { AlertServices } from "@/services/alerts/alertServices";

export function createAlertStandIns(): AlertServices {
  return {};
}
