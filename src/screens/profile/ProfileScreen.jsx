import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '@/components/DeleteButton';
import { Hero, IconBadge, Row, Screen, StaleDataBanner, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDeleteAccount, useUser } from '@/hooks/useAccount';

import { AccountCard } from './AccountCard';
import { SettingsCard } from './SettingsCard';

/** The Profile tab: the home's settings and the account. */
export function ProfileScreen() {
  const { t } = useTranslation('account');
  const userQuery = useUser();
  const deletion = useDeleteAccount();

  const hero = (
    <Hero color="header" panelColor="background">
      <Row gap={SPACING.lg} style={styles.identity}>
        <IconBadge icon="home" tint="brand" color="onBrand" size={64} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" color="onHeader">
            {t('title')}
          </Text>
          <Text color="onHeaderSecondary" numberOfLines={1} ellipsizeMode="middle">
            {userQuery.data.email}
          </Text>
        </View>
      </Row>
    </Hero>
  );

  return (
    <Screen hero={hero}>
      <StaleDataBanner query={userQuery} />
      <SettingsCard />
      <AccountCard />
      <DeleteButton texts={t('deletion', { returnObjects: true })} mutation={deletion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: SPACING.xs, paddingTop: SPACING.md },
  texts: { flex: 1 },
});
