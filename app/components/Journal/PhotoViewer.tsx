import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OVERLAY_COLORS } from "../../constants/colors";
import { UPLOAD_STATES } from "../../constants/journal";
import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useUploadState } from "../../hooks/Journal/usePhoto";
import { AppText } from "../Common/AppText";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { IconButton } from "../Common/IconButton";
import { runAfterModalDismissal } from "../Common/runAfterModalDismissal";
import { Tag } from "../Common/Tag";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoViewerProps {
  photoKeys: readonly string[];
  initialIndex: number;
  onRemove?(photoKey: string): void;
  onClose(): void;
}

/** Mount it to open it. */
export function PhotoViewer({ photoKeys, initialIndex, onRemove, onClose }: PhotoViewerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isConfirming, setIsConfirming] = useState(false);
  const index = Math.max(0, Math.min(scrolledIndex, photoKeys.length - 1));
  const uploadState = useUploadState(photoKeys[index]);
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };
  const buttonProps = { variant: "translucent", style: styles.button } as const;

  function showPhoto(nextIndex: number) {
    setScrolledIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  function removePhoto() {
    setIsConfirming(false);
    runAfterModalDismissal(() => {
      onClose();
      onRemove?.(photoKeys[index]);
    });
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onClose()}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <FlatList
          // A rotation changes every page's offset.
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoKeys}
          keyExtractor={(photoKey) => photoKey}
          renderItem={({ item }) => <ZoomablePhoto photoKey={item} width={width} height={height} />}
          getItemLayout={(_, page) => ({ index: page, length: width, offset: page * width })}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          onScroll={(event) =>
            setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
        />
        <View style={[styles.bar, sideMargins, { top: insets.top + SPACING.sm }]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} {...buttonProps} />
          {uploadState && <Tag {...UPLOAD_STATES[uploadState]} />}
          {onRemove && (
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              onPress={() => setIsConfirming(true)}
              {...buttonProps}
            />
          )}
        </View>
        <View style={[styles.bar, sideMargins, { bottom: insets.bottom + SPACING.lg }]}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
            {...buttonProps}
          />
          <AppText variant="labelStrong" tone="onDark" tabular style={styles.counter}>
            {index + 1} of {photoKeys.length}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === photoKeys.length - 1}
            onPress={() => showPhoto(index + 1)}
            {...buttonProps}
          />
        </View>
        <ConfirmDialog
          visible={isConfirming}
          destructive
          title="Remove this photo?"
          message="A photo taken in Saltbush has no copy in your photo library."
          confirmLabel="Remove"
          cancelLabel="Keep it"
          onConfirm={removePhoto}
          onCancel={() => setIsConfirming(false)}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: "black" },
  bar: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  button: {
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.lightFill,
    backgroundColor: OVERLAY_COLORS.darkFill,
  },
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: OVERLAY_COLORS.darkFill,
  },
});
