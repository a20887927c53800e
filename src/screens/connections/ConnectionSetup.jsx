/** A connection's credential, and where to enter it. */
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { NumberedSteps } from '@/components/NumberedSteps';
import { Button, Card, IconButton, ListCard, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { showToast } from '@/stores/toastStore';
import { formatBrokerAddress, formatConfigurationFile } from '@/utils/connectionSettings';

const STEPS = ['open', 'enter', 'finish'];

function SettingRow({ label, value, onShare }) {
  const { t } = useTranslation('connections');
  return (
    <Row style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {value ? (
          <Text selectable style={styles.value}>
            {value}
          </Text>
        ) : (
          <Text color="textSecondary">{t('setup.passwordHidden')}</Text>
        )}
      </View>
      {Boolean(value) && (
        <IconButton
          icon="copy-outline"
          tint="field"
          label={t('setup.shareValue', { label })}
          onPress={() => onShare(value)}
        />
      )}
    </Row>
  );
}

/**
 * Shows the values and the protocol's set-up steps. The system's share sheet copies a value or sends it to a computer.
 * @param {{ connection: import('@/api/schema').components['schemas']['GatewayConnection'] }} props
 */
export function ConnectionSetup({ connection }) {
  const { t } = useTranslation('connections');
  const { protocol, username, password, topicPrefix } = connection;
  const settings = [
    { label: t('setup.server'), value: formatBrokerAddress(connection) },
    { label: t('setup.username'), value: username },
    { label: t('setup.password'), value: password },
    { label: t('setup.topicPrefix'), value: topicPrefix },
  ];

  async function shareText(message) {
    try {
      await Share.share({ message });
    } catch {
      showToast({ message: t('setup.shareFailed'), tone: 'error' });
    }
  }

  function shareAllSettings() {
    const lines = settings.map(({ label, value }) => t('setup.line', { label, value }));
    return shareText(formatConfigurationFile(connection) ?? lines.join('\n'));
  }

  return (
    <>
      <ListCard>
        {settings.map(({ label, value }) => (
          <SettingRow key={label} label={label} value={value} onShare={shareText} />
        ))}
        {Boolean(password) && (
          <Button
            variant="link"
            icon="share-outline"
            label={t('setup.shareAll')}
            onPress={shareAllSettings}
            style={styles.shareAll}
          />
        )}
      </ListCard>
      <Card>
        <Text role="heading" variant="heading">
          {t(`protocols.${protocol}.setupTitle`)}
        </Text>
        <NumberedSteps steps={STEPS.map((step) => t(`protocols.${protocol}.${step}`))} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  // A monospaced font tells l from I and O from 0, for a value that is typed by hand.
  value: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  shareAll: { marginTop: SPACING.xs },
});
