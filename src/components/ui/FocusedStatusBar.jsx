import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar style only while its screen is focused, because hidden tabs stay mounted. */
export function FocusedStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
