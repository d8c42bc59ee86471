import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details shown below `message`. */
  children?: ReactNode;
}

export function ConfirmSheet({ cancelLabel = "Cancel", ...props }: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onCancel}
      isDismissible={!props.isDestructive}
      footer={
        <>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? "danger" : "filled"}
            onPress={props.onConfirm}
          />
          <Button label={cancelLabel} variant="outlined" onPress={props.onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{props.message}</AppText>
      {props.children}
    </Sheet>
  );
}
