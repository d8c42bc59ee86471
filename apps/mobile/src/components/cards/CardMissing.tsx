import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { returnToCards } from "@/hooks/cards/cardNavigation";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";

interface CardMissingProps {
  title?: string;
  message?: string;
}

/** The whole screen, for a route that has no card to show. */
export function CardMissing({
  title = "This card isn't on this device",
  message = "It may have been deleted."
}: CardMissingProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader hasBackButton title="Robot card" />
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title={title}
          message={message}
          action={{ label: "Go to my cards", onPress: returnToCards }}
        />
      </ScrollContent>
    </Screen>
  );
}
