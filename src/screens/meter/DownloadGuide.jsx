import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { NumberedSteps } from '@/components/NumberedSteps';
import { Banner, Button, Card, SegmentedControl, Text } from '@/components/ui';
import { ENEDIS_ACCOUNT_URL } from '@/constants/externalUrls';

const PORTALS = ['enedis', 'edf'];
const STEPS = ['signIn', 'select', 'download'];

/** Explains where to download a meter file from Enedis or EDF. */
export function DownloadGuide() {
  const { t } = useTranslation('meter');
  const [portal, setPortal] = useState('enedis');
  const options = PORTALS.map((value) => ({ value, label: t(`guide.${value}.name`) }));

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('guide.title')}
        </Text>
        <SegmentedControl label={t('guide.title')} options={options} value={portal} onChange={setPortal} />
        <NumberedSteps steps={STEPS.map((step) => t(`guide.${portal}.${step}`))} />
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
