import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/layout/Screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="This link doesn't open anything"
        message="It may be incomplete, or made for a newer version of Queueside."
        action={{ label: "Go to the schedule", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
