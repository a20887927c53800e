import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, ConfirmSheet, OptionList } from '@/components/ui';
import { ENEDIS_CONSENTS_URL } from '@/constants/externalUrls';
import { useUnlinkMeter } from '@/hooks/useMeterLink';

/** Asks whether to keep or erase the link's readings, then removes the link. */
export function UnlinkSheet({ isVisible, onClose }) {
  const { t } = useTranslation('meter');
  const unlink = useUnlinkMeter({ successMessage: t('unlink.success') });
  const [choice, setChoice] = useState('keep');
  const options = ['keep', 'erase'].map((value) => ({
    value,
    label: t(`unlink.${value}.label`),
    description: t(`unlink.${value}.description`),
  }));

  function closeSheet() {
    setChoice('keep');
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('unlink.title')}
      message={t('unlink.message')}
      confirmLabel={t(`unlink.${choice}.confirm`)}
      onConfirm={() => unlink.mutate({ eraseReadings: choice === 'erase' }, { onSuccess: closeSheet })}
      onClose={closeSheet}
      isLoading={unlink.isPending}
    >
      <OptionList label={t('unlink.choiceLabel')} options={options} value={choice} onChange={setChoice} />
      <Banner
        message={t('unlink.consentNote')}
        actionLabel={t('notices.openConsents')}
        onAction={() => Linking.openURL(ENEDIS_CONSENTS_URL)}
      />
    </ConfirmSheet>
  );
}
