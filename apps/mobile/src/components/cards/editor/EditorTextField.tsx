import type { ComponentProps, ReactNode } from "react";
import { useController } from "react-hook-form";

import { TextField } from "@/components/common/TextField";
import type { EditorControl } from "@/hooks/cards/useCardEditor";
import type { EditorValues } from "@/utilities/cards/editorValues";

export interface EditorTextFieldProps extends ComponentProps<typeof TextField> {
  control: EditorControl;
  name: Exclude<keyof EditorValues, "abilities">;
}

export function EditorTextField({ control, name, error, ...fieldProps }: EditorTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      // On iOS, this adds a Done button to the number pads, which have no return key.
      enterKeyHint={fieldProps.multiline ? undefined : "done"}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
