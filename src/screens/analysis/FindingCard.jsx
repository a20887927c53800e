import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Row, Text } from '@/components/ui';

/** A card whose `title` states a finding. `children` are its evidence. */
export function FindingCard({ title, description, icon, iconTint, tint, children }) {
  return (
    <Card tint={tint}>
      <Row align="flex-start">
        {icon && <IconBadge icon={icon} tint={iconTint} />}
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2, alignSelf: 'center' },
});
