import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/common/ConfirmSheet";
import { type EditorTarget, useCardEditor } from "@/hooks/cards/useCardEditor";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { SPACING } from "@/theme/tokens";

import { FooterButton } from "../FooterButton";
import { ReplaceCardSheet } from "../ReplaceCardSheet";
import { AbilityFields } from "./AbilityFields";
import { DeleteCardButton } from "./DeleteCardButton";
import { NotesFields } from "./NotesFields";
import { RobotFields } from "./RobotFields";
import { SeasonField } from "./SeasonField";

interface CardEditorFormProps {
  target: EditorTarget;
  focusesPrivateNotes: boolean;
}

function formatTitle({ original, isOwn }: EditorTarget): string {
  if (isOwn) return "My card";
  return original ? `Edit ${original.teamNumber}'s card` : "New card";
}

export function CardEditorForm({ target, focusesPrivateNotes }: CardEditorFormProps): ReactNode {
  const { control, guard, prompt, ...editor } = useCardEditor(target);
  return (
    <Screen
      footer={<FooterButton label="Save card" disabled={editor.isSubmitting} onPress={editor.submitForm} />}
    >
      <ScreenHeader hasBackButton title={formatTitle(target)} />
      <ScrollContent gap={SPACING.xl}>
        <RobotFields control={control} />
        <SeasonField control={control} />
        <AbilityFields control={control} />
        <NotesFields control={control} focusesPrivateNotes={focusesPrivateNotes} />
        {target.original && (
          <DeleteCardButton teamNumber={target.original.teamNumber} onDelete={editor.deleteAndLeave} />
        )}
      </ScrollContent>
      <ReplaceCardSheet prompt={prompt} onReplace={editor.saveAndLeave} />
      <ConfirmSheet
        isDestructive
        isOpen={guard.isAsking}
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.confirmLeaving}
        onCancel={guard.cancelLeaving}
      />
    </Screen>
  );
}
