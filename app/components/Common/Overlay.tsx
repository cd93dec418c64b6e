import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { OVERLAY_COLORS } from "../../constants/colors";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { MaxFontScaleContext } from "../../contexts/MaxFontScaleContext";
import { ModalToastOutlet } from "../../contexts/ToastContext";
import { useEntranceProgress } from "../../hooks/Common/useEntranceProgress";

interface OverlayProps {
  align: "center" | "flex-end";
  /** Called for a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal window behind a sheet or dialog. It is visible while mounted. */
export function Overlay({ align, onClose, children }: OverlayProps) {
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
          <Pressable style={styles.fill} onPress={() => onClose()} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: align }]}
        >
          <MaxFontScaleContext value={MAX_FONT_SCALE.standard}>{children}</MaxFontScaleContext>
        </KeyboardAvoidingView>
        <ModalToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: OVERLAY_COLORS.backdrop },
  content: { flex: 1, pointerEvents: "box-none" },
});
