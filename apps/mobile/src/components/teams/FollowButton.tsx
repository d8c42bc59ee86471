import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";

import { IconButton } from "@/components/common/IconButton";
import { toggleFollowedTeam, useTeamColors } from "@/stores/selectionStore";

export function FollowButton({ teamNumber }: { teamNumber: number }): ReactNode {
  const color = useTeamColors().get(teamNumber);
  return (
    <IconButton
      icon={Star}
      iconFill={color}
      variant="plain"
      label={`${color ? "Unfollow" : "Follow"} ${teamNumber}`}
      onPress={() => toggleFollowedTeam(teamNumber)}
    />
  );
}
