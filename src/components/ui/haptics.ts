import * as Haptics from 'expo-haptics';

export function tapHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function selectionHaptic(): void {
  void Haptics.selectionAsync();
}
