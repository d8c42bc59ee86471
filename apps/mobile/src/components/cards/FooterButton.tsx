import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";

/** A button that shares the width of a screen's footer. */
export function FooterButton(props: Omit<ComponentProps<typeof Button>, "size" | "style">): ReactNode {
  return <Button {...props} size="large" style={styles.button} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
