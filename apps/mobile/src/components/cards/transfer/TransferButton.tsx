import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";

import { IconButton } from "@/components/common/IconButton";
import { Sheet } from "@/components/common/Sheet";
import { useCardTransfer } from "@/hooks/cards/useCardTransfer";

import { ImportReview } from "./ImportReview";
import { TransferMenu } from "./TransferMenu";

/** Opens the sheet that exports and imports cards. */
export function TransferButton(): ReactNode {
  const transfer = useCardTransfer();
  const { preview } = transfer;
  return (
    <>
      <IconButton icon={Share} label="Export or import cards" onPress={transfer.openSheet} />
      <Sheet
        isOpen={transfer.isOpen}
        title={preview ? "Review the import" : "Export and import"}
        hasOwnScroll={preview !== undefined}
        onClose={transfer.closeSheet}
      >
        {preview ? (
          <ImportReview preview={preview} transfer={transfer} />
        ) : (
          <TransferMenu transfer={transfer} />
        )}
      </Sheet>
    </>
  );
}
