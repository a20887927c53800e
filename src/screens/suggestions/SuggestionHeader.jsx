import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui';
import { DEVICE_TYPES } from '@/constants/deviceTypes';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';

/** The device and the proposed schedule of a suggestion. An action other than "on" is named. */
export function SuggestionHeader({ suggestion, onPress }) {
  const { formatAction, formatDaysAndTimes } = useScheduleFormat();
  const { icon, tint } = DEVICE_TYPES[suggestion.deviceType];
  const subtitleParts = [formatDaysAndTimes(suggestion), suggestion.action !== 'on' && formatAction(suggestion)];
  return (
    <View style={styles.container}>
      <ListRow
        icon={icon}
        iconTint={tint}
        title={suggestion.deviceName}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, because the card has one.
  container: { marginVertical: -10 },
});
