/** Rounded surfaces that group content. */
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/context/ThemeContext';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** A padded surface in the colour `tint`. With `onPress`, the whole card is a button. */
export function Card({ tint = 'card', onPress, style, ...viewProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, tint === 'card' && styles.shadow, { backgroundColor: colors[tint] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

/** A horizontal rule. */
export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const HEADER_ROW_COLORS = {
  iconTint: 'brand',
  iconColor: 'onBrand',
  color: 'onHeader',
  secondaryColor: 'onHeaderSecondary',
};

/** A tinted card of one `ListRow`, which leads to another screen. */
export function LinkCard({ tint = 'card', ...rowProps }) {
  const styles = useStyles();
  const rowColors = tint === 'header' ? HEADER_ROW_COLORS : { iconTint: tint === 'card' ? 'tintGreen' : 'card' };
  return (
    <Card tint={tint} style={styles.link}>
      <ListRow {...rowColors} {...rowProps} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card },
  shadow: { boxShadow: `0 2px 10px ${colors.shadow}` },
  list: { paddingVertical: 6, gap: 0 },
  link: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
