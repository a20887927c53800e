import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

/**
 * Instructions, each after its number.
 * @param {{ steps: string[] }} props
 */
export function NumberedSteps({ steps }) {
  const styles = useStyles();
  return steps.map((step, index) => (
    <Row key={step} accessible align="flex-start">
      <View style={styles.number}>
        <Text variant="captionStrong">{index + 1}</Text>
      </View>
      <Text style={styles.text}>{step}</Text>
    </Row>
  ));
}

const useStyles = createStyles((colors) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tintYellow,
  },
  text: { flex: 1, marginTop: 3 },
}));
