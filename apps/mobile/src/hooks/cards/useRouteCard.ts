import { useLocalSearchParams } from "expo-router";

import { useSelectedCard } from "@/stores/cardStore";
import type { RobotCard } from "@/utilities/cards/cardSchema";

/** The card that the route's `id` parameter names. */
export function useRouteCard(): RobotCard | undefined {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  return useSelectedCard((cards) => cards.get(id));
}
