import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { type Control, type FieldErrors, useForm, useFormState } from "react-hook-form";

import { showToast } from "@/components/common/showToast";
import { navigateBack } from "@/layout/navigateBack";
import { useServices } from "@/services/services";
import { deleteCard, getCards, saveCards } from "@/stores/cardStore";
import { assignSource, mergePrivateNotes } from "@/utilities/cards/cardMerge";
import { encodeCardLink } from "@/utilities/cards/cardPayload";
import {
  type CardContent,
  cardContentSchema,
  findOwnCard,
  getCardId,
  type RobotCard,
  type UnsavedCard
} from "@/utilities/cards/cardSchema";
import { TRUNCATED_NOTES_MESSAGE } from "@/utilities/cards/cardText";
import { createEditorSchema, type EditorValues } from "@/utilities/cards/editorValues";

import { returnToCards } from "./cardNavigation";
import { type LeaveGuard, useLeaveGuard } from "./useLeaveGuard";
import { type ReplacePrompt, useReplacePrompt } from "./useReplacePrompt";

export type EditorControl = Control<EditorValues, unknown, CardContent>;

export interface EditorTarget {
  /** Undefined for a new card. */
  original: RobotCard | undefined;
  isOwn: boolean;
  defaultValues: EditorValues;
}

interface CardEditor {
  control: EditorControl;
  guard: LeaveGuard;
  prompt: ReplacePrompt;
  isSubmitting: boolean;
  submitForm: () => void;
  /** The action of the prompt's Replace button. */
  saveAndLeave: (card: UnsavedCard) => Promise<void>;
  deleteAndLeave: () => Promise<void>;
}

/** A text field with an error gets the focus. The checklist cannot, and may be scrolled out of view. */
function reportHiddenError({ abilities }: FieldErrors<EditorValues>): void {
  if (abilities?.message) showToast("error", "Card not saved", abilities.message);
}

export function useCardEditor({ original, isOwn, defaultValues }: EditorTarget): CardEditor {
  const { apiUrl } = useServices();
  const resolver = useMemo(() => zodResolver(createEditorSchema(apiUrl)), [apiUrl]);
  const { control, handleSubmit, setError } = useForm({ defaultValues, resolver });
  const { isDirty, isSubmitting } = useFormState({ control });
  const guard = useLeaveGuard(isDirty);
  const prompt = useReplacePrompt();
  const originalId = original && getCardId(original);

  async function saveAndLeave(card: UnsavedCard): Promise<void> {
    if (!(await saveCards([card]))) return;
    const hasNewId = originalId !== undefined && originalId !== getCardId(card);
    const hasDeleteFailed = hasNewId && !(await deleteCard(originalId));
    const areNotesTruncated = encodeCardLink(card, apiUrl)?.areNotesTruncated;
    if (hasDeleteFailed)
      showToast("error", "Card saved, but its old copy remains", "Open that card to delete it.");
    else showToast("success", "Card saved", areNotesTruncated ? TRUNCATED_NOTES_MESSAGE : undefined);
    // The card's view, behind the editor, names the old id.
    guard.leaveScreen(hasNewId ? returnToCards : navigateBack);
  }

  function askToReplace(saved: RobotCard, card: UnsavedCard): void {
    const privateNotes = mergePrivateNotes(saved.privateNotes, card.privateNotes);
    const message = cardContentSchema.shape.privateNotes.safeParse(privateNotes).error?.issues[0]?.message;
    if (message) rejectField("privateNotes", `${message}, with those on the saved card`);
    else prompt.openPrompt({ saved, incoming: { ...card, privateNotes } });
  }

  function rejectField(field: keyof EditorValues, message: string): void {
    setError(field, { message }, { shouldFocus: true });
  }

  async function submitCard(content: CardContent): Promise<void> {
    const otherCards = new Map([...getCards()].filter(([id]) => id !== originalId));
    const saved = otherCards.get(getCardId(content));
    const ownCard = findOwnCard(otherCards, content.season);
    const card: UnsavedCard = isOwn
      ? { ...content, source: "own" }
      : assignSource(content, "manual", original);

    if (ownCard && (isOwn || ownCard === saved)) {
      rejectField("teamNumber", `${ownCard.teamNumber} is already My card for ${content.season}`);
    } else if (saved) askToReplace(saved, card);
    else await saveAndLeave(card);
  }

  async function deleteAndLeave(): Promise<void> {
    if (originalId === undefined || !(await deleteCard(originalId))) return;
    showToast("success", "Card deleted");
    guard.leaveScreen(returnToCards);
  }

  const submitForm = (): void => void handleSubmit(submitCard, reportHiddenError)();
  return { control, guard, prompt, isSubmitting, submitForm, saveAndLeave, deleteAndLeave };
}
