import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a clock change, on which every wall-clock time exists.
const TIME_REFERENCE_DATE = '2001-01-15';
// Both locales have a 24-hour clock, like the rest of the app.
const PICKER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** The `DateTimeInput` service: pressing `children` opens Android's dialog, or the iOS wheel in a sheet. */
export function NativeDateTimeInput({ mode, label, text, value, onChange, minimumDate, maximumDate, children }) {
  const { t } = useTranslation();
  const { getToday, language } = useFormat();
  const [draftDate, setDraftDate] = useState(null);
  const pickerProps = {
    mode,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };

  function commitDate(date) {
    setDraftDate(null);
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  function openPicker() {
    Keyboard.dismiss();
    const date = parseISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value || '00:00'}` : value || getToday());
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
