import { router } from "expo-router";
import PenTool from "lucide-react-native/icons/pen-tool";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";

export function OpenBoardButton({ matchId }: { matchId: string }): ReactNode {
  return (
    <Button
      label="Open strategy board"
      icon={PenTool}
      size="large"
      onPress={() => router.dismissTo({ pathname: "/board", params: { matchId } })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
