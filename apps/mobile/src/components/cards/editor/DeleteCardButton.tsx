import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/common/Button";
import { ConfirmSheet } from "@/components/common/ConfirmSheet";

interface DeleteCardButtonProps {
  teamNumber: number;
  onDelete: () => Promise<void>;
}

export function DeleteCardButton({ teamNumber, onDelete }: DeleteCardButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  function confirmDeletion(): void {
    setIsAsking(false);
    void onDelete();
  }

  return (
    <>
      <Button label="Delete card" icon={Trash} variant="outlined" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isAsking}
        title={`Delete ${teamNumber}'s card?`}
        message="Its private notes go with it. This can't be undone."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
