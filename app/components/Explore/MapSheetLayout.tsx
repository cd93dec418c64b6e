import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useMemo, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";

import { RADIUS, SHADOWS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { SheetHandle } from "../Common/SheetHandle";

export const SHEET_INDEX = { collapsed: 0, resting: 1, expanded: 2 } as const;

const COLLAPSED_HEIGHT = 76;

/** Replaces the library's background, which screen readers announce as a control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.sheet, { backgroundColor: colors.background }]} />;
}

function ToggleHandle() {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const toggleSheet = () =>
    snapToIndex(
      Math.round(animatedIndex.get()) === SHEET_INDEX.resting
        ? SHEET_INDEX.expanded
        : SHEET_INDEX.resting,
    );
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel="Show more or less of the map"
      hitSlop={SPACING.md}
      onPress={toggleSheet}
    >
      <SheetHandle />
    </Pressable>
  );
}

interface MapSheetLayoutProps {
  /** The sheet's resting height, as a percentage of the height below `topInset`. */
  restingPercent: number;
  /** The height that the expanded sheet leaves uncovered. */
  topInset?: number;
  /** The sheet covers `coveredHeight` of the map. `bottomInset` is at most its resting height. */
  renderMap: (bottomInset: number, coveredHeight: number) => ReactNode;
  sheetRef?: Ref<BottomSheet>;
  children: ReactNode;
}

/** A map under a draggable sheet. */
export function MapSheetLayout({
  restingPercent,
  topInset = 0,
  renderMap,
  sheetRef,
  children,
}: MapSheetLayoutProps) {
  const [height, setHeight] = useState(0);
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEX.resting);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, `${restingPercent}%`, "100%"],
    [restingPercent],
  );
  const expandedHeight = Math.max(0, height - topInset);
  const restingHeight = (expandedHeight * restingPercent) / 100;
  const bottomInset = sheetIndex === SHEET_INDEX.collapsed ? COLLAPSED_HEIGHT : restingHeight;

  return (
    <View style={styles.layout} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {renderMap(bottomInset, sheetIndex === SHEET_INDEX.expanded ? expandedHeight : bottomInset)}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        index={SHEET_INDEX.resting}
        snapPoints={snapPoints}
        topInset={topInset}
        animateOnMount={false}
        enableDynamicSizing={false}
        handleComponent={ToggleHandle}
        backgroundComponent={SheetBackground}
        onChange={setSheetIndex}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: "hidden" },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: "none",
    ...SHADOWS.sheet,
  },
});
