import { View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The `DateTimeInput` service as a transparent HTML input over the field, which keeps the phone's appearance. */
export function BrowserDateTimeInput({ mode, label, value, onChange, minimumDate, maximumDate, children }) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
