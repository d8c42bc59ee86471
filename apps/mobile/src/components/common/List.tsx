import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

const NO_POSITION_MAINTENANCE = { disabled: true };

function RowGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A FlashList with the app's row spacing and keyboard behavior. */
export function List<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      showsVerticalScrollIndicator={false}
      // Filtering inserts rows above the visible ones, and they must come into view.
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.sm },
  content: { paddingBottom: SPACING.lg }
});
