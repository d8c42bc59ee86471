import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { CardMissing } from "@/components/cards/CardMissing";
import { CardEditorForm } from "@/components/cards/editor/CardEditorForm";
import type { EditorParams } from "@/hooks/cards/cardNavigation";
import type { EditorTarget } from "@/hooks/cards/useCardEditor";
import { getCards } from "@/stores/cardStore";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";
import { createBlankEditorValues, createEditorValues } from "@/utilities/cards/editorValues";

/** Returns null when `id` names no card. */
function findTarget({ id, team = "", source }: EditorParams): EditorTarget | null {
  const original = id === undefined ? undefined : getCards().get(id);
  if (id !== undefined && !original) return null;
  return {
    original,
    isOwn: source === "own" || original?.source === "own",
    defaultValues: original ? createEditorValues(original) : createBlankEditorValues(team, getCurrentSeason())
  };
}

export function CardEditorScreen(): ReactNode {
  const params = useLocalSearchParams<Pick<EditorParams, keyof EditorParams>>();
  // Read once, so that saving or deleting does not change the form while the screen closes.
  const [target] = useState(() => findTarget(params));
  if (!target) return <CardMissing />;
  return <CardEditorForm target={target} focusesPrivateNotes={params.focus === "privateNotes"} />;
}
