import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Icon } from "../../app/components/Common/Icon";
import { Sheet } from "../../app/components/Common/Sheet";
import { OVERLAY_COLORS } from "../../app/constants/colors";
import type { createDevServices } from "../createDevServices";
import { BillingControls } from "./BillingControls";
import { DriveControls } from "./DriveControls";
import { MediaControls } from "./MediaControls";

interface DevControlPanelProps {
  services: ReturnType<typeof createDevServices>;
  /** The controls of fakes that only this entry has. */
  extraControls?: ReactNode;
  /** The app. */
  children: ReactNode;
}

/** Adds a tab at the screen's left edge that opens the controls of the fakes. */
export function DevControlPanel({ services, extraControls, children }: DevControlPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      {children}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Developer controls"
        testID="dev-controls-tab"
        hitSlop={{ right: 6 }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" size={10} tone="onDark" />
      </Pressable>
      <Sheet visible={isOpen} title="Developer controls" onClose={() => setIsOpen(false)}>
        <DriveControls drive={services.simulatedDrive} />
        <BillingControls billing={services.billing} />
        <MediaControls mediaStore={services.mediaStore} />
        {extraControls}
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "30%",
    width: 14,
    height: 44,
    justifyContent: "center",
    paddingLeft: 1,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: OVERLAY_COLORS.darkFill,
    opacity: 0.6,
  },
});
