import { Tabs } from "expo-router/js-tabs";
import IdCard from "lucide-react-native/icons/id-card";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import MapIcon from "lucide-react-native/icons/map";
import PenTool from "lucide-react-native/icons/pen-tool";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";

import { TabBar, type TabDefinition } from "./TabBar";

const TABS: TabDefinition[] = [
  { name: "index", label: "Schedule", icon: ListOrdered },
  { name: "pits", label: "Pit map", icon: MapIcon },
  { name: "cards", label: "Cards", icon: IdCard },
  { name: "board", label: "Board", icon: PenTool },
  { name: "settings", label: "Settings", icon: Settings }
];

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
