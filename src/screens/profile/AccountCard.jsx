import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/SignOutSheet';
import { BottomSheet, ConfirmSheet, ListCard, ListRow, OptionList } from '@/components/ui';
import { useExportData } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFeatures } from '@/hooks/useFeatures';
import { setLanguagePreference, usePreferencesStore } from '@/stores/preferencesStore';

const LANGUAGE_PREFERENCES = ['system', 'en', 'fr'];

function LanguageSheet({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const preference = usePreferencesStore((state) => state.language);
  const options = LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }));

  function selectLanguage(language) {
    setLanguagePreference(language);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('language.title')} onClose={onClose}>
      <OptionList label={t('language.title')} options={options} value={preference} onChange={selectLanguage} />
    </BottomSheet>
  );
}

function ExportSheet({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const dataExport = useExportData();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('export.title')}
      message={t('export.message')}
      confirmLabel={t('export.confirm')}
      onConfirm={() => dataExport.mutate(undefined, { onSuccess: onClose })}
      isLoading={dataExport.isPending}
      onClose={onClose}
    />
  );
}

/** The account's actions, with their sheets. */
export function AccountCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const features = useFeatures().data;
  const languageSheet = useDisclosure();
  const exportSheet = useDisclosure();
  const signOutSheet = useDisclosure();

  return (
    <>
      <ListCard>
        <ListRow icon="language-outline" title={t('language.title')} onPress={languageSheet.open} />
        <ListRow icon="key-outline" title={t('password.title')} onPress={() => navigation.navigate('ChangePassword')} />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {features?.dataExport && (
          <ListRow icon="download-outline" title={t('export.title')} onPress={exportSheet.open} />
        )}
        <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={signOutSheet.open} hasChevron={false} />
      </ListCard>
      <LanguageSheet isVisible={languageSheet.isOpen} onClose={languageSheet.close} />
      <ExportSheet isVisible={exportSheet.isOpen} onClose={exportSheet.close} />
      <SignOutSheet isVisible={signOutSheet.isOpen} message={t('signOut.message')} onClose={signOutSheet.close} />
    </>
  );
}
