import * as Haptics from 'expo-haptics';

const playersByKind = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof playersByKind): void {
  // A phone without a vibration motor must not fail the action that the feedback belongs to.
  playersByKind[kind]().catch(() => undefined);
}
