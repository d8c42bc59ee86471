import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { IconButton } from "@/components/common/IconButton";
import { useAnnouncements } from "@/hooks/schedule/useAnnouncements";

export function AnnouncementsButton(): ReactNode {
  const { unreadCount } = useAnnouncements();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Announcements, ${unreadCount} unread` : "Announcements"}
      badgeCount={unreadCount}
      onPress={() => router.push("/announcements")}
    />
  );
}
