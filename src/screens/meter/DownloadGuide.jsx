import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Banner, Button, Card, Row, SegmentedControl, Text } from '@/components/ui';
import { ENEDIS_ACCOUNT_URL } from '@/constants/externalUrls';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

const PORTALS = ['enedis', 'edf'];
const STEPS = ['signIn', 'select', 'download'];

/** Explains where to download a meter file from Enedis or EDF. */
export function DownloadGuide() {
  const { t } = useTranslation('meter');
  const styles = useStyles();
  const [portal, setPortal] = useState('enedis');
  const options = PORTALS.map((value) => ({ value, label: t(`guide.${value}.name`) }));

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('guide.title')}
        </Text>
        <SegmentedControl label={t('guide.title')} options={options} value={portal} onChange={setPortal} />
        {STEPS.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <View style={styles.stepNumber}>
              <Text variant="captionStrong">{index + 1}</Text>
            </View>
            <Text style={styles.stepText}>{t(`guide.${portal}.${step}`)}</Text>
          </Row>
        ))}
        {portal === 'enedis' && (
          <Button
            variant="outline"
            size="small"
            icon="open-outline"
            label={t('notices.openAccount')}
            onPress={() => Linking.openURL(ENEDIS_ACCOUNT_URL)}
          />
        )}
      </Card>
      <Banner message={t('guide.formats')} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tintYellow,
  },
  stepText: { flex: 1, marginTop: 3 },
}));
