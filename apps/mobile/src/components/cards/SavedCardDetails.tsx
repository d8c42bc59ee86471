import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";

import { Button } from "@/components/common/Button";
import { openEditor } from "@/hooks/cards/cardNavigation";
import { useTimeFormatter } from "@/stores/deviceStore";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { CardDetails } from "./CardDetails";
import { SourceLabel } from "./SourceLabel";

export function SavedCardDetails({ card }: { card: RobotCard }): ReactNode {
  const { formatDate, formatTime } = useTimeFormatter();
  return (
    <>
      <CardDetails card={card} />
      {card.privateNotes === "" && (
        <Button
          label="Add private notes"
          icon={Lock}
          variant="outlined"
          onPress={() => openEditor({ id: getCardId(card), focus: "privateNotes" })}
        />
      )}
      <SourceLabel
        source={card.source}
        detail={`updated ${formatDate(card.updatedAt)}, ${formatTime(card.updatedAt)}`}
      />
    </>
  );
}
