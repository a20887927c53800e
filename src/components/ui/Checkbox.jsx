import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A check box whose whole row is pressable. `children` replace the visible `label`. */
export function Checkbox({ value, onChange, label, shape = 'square', disabled = false, children }) {
  const styles = useStyles();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <Row align="flex-start">
        <View style={[styles.box, styles[shape], value && styles.checked]}>
          {Boolean(value) && <Icon name="checkmark" size={16} color="onPositive" />}
        </View>
        <View style={styles.content}>{children ?? <Text variant="caption">{label}</Text>}</View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  square: { borderRadius: 5 },
  circle: { borderRadius: RADIUS.pill },
  checked: { backgroundColor: colors.positive, borderColor: colors.positive },
  content: { flex: 1, alignSelf: 'center' },
}));
