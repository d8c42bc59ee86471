import { useIsFocused } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CameraUnavailable } from "@/components/cards/CameraUnavailable";
import { ReplaceCardSheet } from "@/components/cards/ReplaceCardSheet";
import { Viewfinder } from "@/components/cards/Viewfinder";
import { Banner } from "@/components/common/Banner";
import { IconButton } from "@/components/common/IconButton";
import { useCameraPermission } from "@/hooks/cards/useCameraPermission";
import { useCardReceiver } from "@/hooks/cards/useCardReceiver";
import { useScanner } from "@/hooks/cards/useScanner";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { useServices } from "@/services/services";
import { SPACING } from "@/theme/tokens";
import { DECODE_PROBLEM_TEXTS } from "@/utilities/cards/cardText";

export function CardScannerScreen(): ReactNode {
  const { QrCamera, openSettings } = useServices().cards;
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const { receiveCard, saveAndShowCard, prompt } = useCardReceiver();
  const { problem, handleScan } = useScanner(receiveCard, prompt.isOpen);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCameraOn = permission === "granted" && !hasFailed && isFocused;
  const problemText = problem && DECODE_PROBLEM_TEXTS[problem];

  function renderBody(): ReactNode {
    if (permission === "askable") return <CameraUnavailable cause="askable" onAction={requestPermission} />;
    if (permission === "blocked") return <CameraUnavailable cause="blocked" onAction={openSettings} />;
    if (hasFailed) return <CameraUnavailable cause="failed" onAction={() => setHasFailed(false)} />;
    return (
      <View style={styles.scanner}>
        <Viewfinder>
          {isCameraOn && (
            <QrCamera isTorchOn={isTorchOn} onScan={handleScan} onError={() => setHasFailed(true)} />
          )}
        </Viewfinder>
        {problemText ? (
          <Banner icon={CircleAlert} message={`${problemText.title}. ${problemText.message}`} />
        ) : (
          <Banner icon={ScanLine} tone="neutral" message="Point at the QR code on the other team's phone." />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title="Scan a card"
        actions={
          isCameraOn && (
            <IconButton
              icon={isTorchOn ? Flashlight : FlashlightOff}
              label={isTorchOn ? "Turn the flashlight off" : "Turn the flashlight on"}
              variant={isTorchOn ? "filled" : "outlined"}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      {renderBody()}
      <ReplaceCardSheet prompt={prompt} onReplace={saveAndShowCard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ scanner: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.lg } });
