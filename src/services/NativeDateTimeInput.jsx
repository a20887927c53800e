import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { clampDate, formatLocalDate } from '@/utils/period';

// A time is exchanged in UTC, where every wall-clock time exists and JavaScript and the picker agree on the offset.
const MODES = {
  date: { parseValue: parseISO, formatValue: formatLocalDate },
  time: {
    timeZoneName: 'UTC',
    parseValue: (time) => parseISO(`2001-01-15T${time}Z`),
    formatValue: (date) => date.toISOString().slice(11, 16),
  },
};
// Both locales have a 24-hour clock, like the rest of the app.
const PICKER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** The `DateTimeInput` service: pressing `children` opens Android's dialog, or the iOS wheel in a sheet. */
export function NativeDateTimeInput({ mode, label, text, value, onChange, minimumDate, maximumDate, children }) {
  const { t } = useTranslation();
  const { getToday, language } = useFormat();
  const [draftDate, setDraftDate] = useState(null);
  const { timeZoneName, parseValue, formatValue } = MODES[mode];
  const pickerProps = {
    mode,
    timeZoneName,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };

  function commitDate(date) {
    setDraftDate(null);
    onChange(formatValue(date));
  }

  // The iOS wheel shows the nearest allowed date without reporting it as a change.
  function getInitialValue() {
    if (mode === 'time') return value || '00:00';
    const date = value || getToday();
    return clampDate(date, { firstDate: minimumDate ?? date, lastDate: maximumDate ?? date });
  }

  function openPicker() {
    Keyboard.dismiss();
    const date = parseValue(getInitialValue());
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: date,
        is24Hour: true,
        onValueChange: (_event, selectedDate) => commitDate(selectedDate),
      });
    } else {
      setDraftDate(date);
    }
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} onPress={openPicker}>
        {children}
      </Touchable>
      {draftDate && (
        <BottomSheet
          isVisible
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t('actions.done')} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            {...pickerProps}
            testID="date-time-picker"
            display="spinner"
            locale={PICKER_LOCALES[language]}
            value={draftDate}
            onValueChange={(_event, selectedDate) => setDraftDate(selectedDate)}
            style={styles.picker}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
