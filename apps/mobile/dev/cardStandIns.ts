import type { CardServices } from "@/services/cards/cardServices";

export function createCardStandIns(): CardServices {
  return {};
}
