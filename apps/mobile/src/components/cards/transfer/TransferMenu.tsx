import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileDown from "lucide-react-native/icons/file-down";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/common/Banner";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import type { CardTransfer } from "@/hooks/cards/useCardTransfer";
import { useCards } from "@/stores/cardStore";
import { formatCount } from "@/utilities/text";

export function TransferMenu({ transfer }: { transfer: CardTransfer }): ReactNode {
  const cardCount = useCards().size;
  const [includesPrivateNotes, setIncludesPrivateNotes] = useState(false);
  return (
    <>
      {transfer.problem && <Banner icon={CircleAlert} message={transfer.problem} />}
      <Section title="Export">
        <SwitchRow
          title="Include private notes?"
          detail="Anyone who gets the file can read them"
          value={includesPrivateNotes}
          disabled={cardCount === 0}
          onChange={setIncludesPrivateNotes}
        />
        <ListRow
          icon={Share}
          title={cardCount === 0 ? "No cards to export yet" : `Export ${formatCount(cardCount, "card")}`}
          detail="As a CSV file for spreadsheets"
          disabled={cardCount === 0 || transfer.isBusy}
          onPress={() => transfer.exportCards(includesPrivateNotes)}
        />
      </Section>
      <Section title="Import" note="Up to 5,000 rows and 5 MB. My card never changes.">
        <ListRow
          icon={FileDown}
          title="Choose a CSV file"
          detail="You review it before it's saved"
          disabled={transfer.isBusy}
          onPress={transfer.chooseFile}
        />
      </Section>
    </>
  );
}
