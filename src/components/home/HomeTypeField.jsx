import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, IconBadge, RadioMark, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

const HOME_TYPE_ICONS = { house: 'home', flat: 'business' };

/** The choice between a house and a flat, as two cards. */
export function HomeTypeField({ control }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { field } = useController({ control, name: 'type' });

  function selectType(type) {
    playSelectionHaptic();
    field.onChange(type);
  }

  return (
    <Row role="radiogroup" aria-label={t('type')} align="stretch">
      {Object.entries(HOME_TYPE_ICONS).map(([type, icon]) => {
        const isSelected = field.value === type;
        return (
          <Card
            key={type}
            role="radio"
            aria-checked={isSelected}
            tint={isSelected ? 'tintYellow' : 'card'}
            onPress={() => selectType(type)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <IconBadge icon={icon} tint={isSelected ? 'card' : 'field'} />
              <RadioMark isSelected={isSelected} />
            </Row>
            <Text variant="strong">{t(`types.${type}`)}</Text>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flex: 1, padding: SPACING.md, gap: 6, borderWidth: 1.5, borderColor: colors.card },
  selected: { borderColor: colors.text },
}));
