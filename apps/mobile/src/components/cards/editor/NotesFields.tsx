import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { countGraphemes } from "unicode-segmenter/grapheme";

import type { EditorControl } from "@/hooks/cards/useCardEditor";
import { MAX_LENGTH } from "@/utilities/cards/cardSchema";

import { FieldGroup } from "../FieldGroup";
import { EditorTextField } from "./EditorTextField";

interface NotesFieldsProps {
  control: EditorControl;
  focusesPrivateNotes: boolean;
}

export function NotesFields({ control, focusesPrivateNotes }: NotesFieldsProps): ReactNode {
  const notes = useWatch({ control, name: "notes" });
  return (
    <FieldGroup title="Notes">
      <EditorTextField
        control={control}
        name="notes"
        label="Shared notes"
        placeholder="Auto routines, what you need from partners"
        hint={`In the QR code · ${countGraphemes(notes)} of ${MAX_LENGTH.notes}`}
        multiline
      />
      <EditorTextField
        control={control}
        name="privateNotes"
        label="Private notes"
        placeholder="What only you should see"
        hint="Never in the QR code, and kept when you scan the card again"
        autoFocus={focusesPrivateNotes}
        multiline
      />
    </FieldGroup>
  );
}
