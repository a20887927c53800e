import { selectionAsync } from 'expo-haptics';

/** Plays the light feedback of a changed selection. A phone without a haptic engine rejects, which is ignored. */
export function playSelectionHaptic() {
  selectionAsync().catch(() => {});
}
