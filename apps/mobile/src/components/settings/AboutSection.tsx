import Constants from "expo-constants";
import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import Radio from "lucide-react-native/icons/radio";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { showToast } from "@/components/common/showToast";
import { joinDetails } from "@/utilities/text";

// Nexus requires this link of every project that shows its data.
const NEXUS_URL = "https://frc.nexus";

function openNexus(): void {
  openURL(NEXUS_URL).catch(() =>
    showToast("error", "Couldn't open the browser", "The address is frc.nexus.")
  );
}

export function AboutSection(): ReactNode {
  return (
    <Section
      title="About"
      note={joinDetails([
        `Queueside ${Constants.expoConfig?.version ?? ""}`.trim(),
        "Not affiliated with FIRST"
      ])}
    >
      <ListRow
        icon={Radio}
        role="link"
        title="Queuing data from Nexus"
        detail="frc.nexus"
        trailing={<Icon icon={ExternalLink} color="textSecondary" />}
        onPress={openNexus}
      />
      <ListRow
        icon={ShieldCheck}
        title="No account, ads or tracking"
        detail="Cards and boards stay on this device. With alerts on, our server holds a random ID, a push address and the teams you follow."
      />
    </Section>
  );
}
