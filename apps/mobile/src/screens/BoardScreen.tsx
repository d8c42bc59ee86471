import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BoardWorkspace } from "@/components/board/BoardWorkspace";
import { Button } from "@/components/common/Button";
import { LoadingState } from "@/components/common/LoadingState";
import { useBoardSelection } from "@/hooks/board/useBoardSelection";
import { useSaveInBackground } from "@/hooks/board/useSaveInBackground";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";

export function BoardScreen(): ReactNode {
  const { selection, selectMatch } = useBoardSelection();
  useSaveInBackground();

  if (!selection) {
    return (
      <Screen
        footer={
          <Button
            label="Open the free board"
            size="large"
            onPress={() => selectMatch(null)}
            style={styles.action}
          />
        }
      >
        <ScreenHeader title="Strategy board" />
        <ScrollContent>
          <LoadingState label="Loading matches" />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen width="content">
      <BoardWorkspace selection={selection} onSelectMatch={selectMatch} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
