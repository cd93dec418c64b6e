import * as Haptics from "expo-haptics";

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playImpactHaptic(style: "Light" | "Medium"): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
