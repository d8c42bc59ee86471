import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CardDetails } from "@/components/cards/CardDetails";
import { CardMissing } from "@/components/cards/CardMissing";
import { FooterButton } from "@/components/cards/FooterButton";
import { ReplaceCardSheet } from "@/components/cards/ReplaceCardSheet";
import { useCardReceiver } from "@/hooks/cards/useCardReceiver";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { decodeCardFragment } from "@/utilities/cards/cardPayload";
import { DECODE_PROBLEM_TEXTS } from "@/utilities/cards/cardText";

/** Any app or web page can open a link, so its card is shown first and saved only on request. */
export function CardLinkScreen(): ReactNode {
  const { "#": fragment = "" } = useLocalSearchParams<{ "#"?: string }>();
  const { receiveCard, saveAndShowCard, prompt } = useCardReceiver();
  const { card, problem } = decodeCardFragment(fragment);
  if (problem) return <CardMissing {...DECODE_PROBLEM_TEXTS[problem]} />;

  return (
    <Screen footer={<FooterButton label="Save to my cards" onPress={() => void receiveCard(card)} />}>
      <ScreenHeader hasBackButton title="Shared card" />
      <ScrollContent>
        <CardDetails card={card} />
      </ScrollContent>
      <ReplaceCardSheet prompt={prompt} onReplace={saveAndShowCard} />
    </Screen>
  );
}
