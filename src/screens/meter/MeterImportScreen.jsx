/** Imports meter files and lists what was imported. */
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ListCard, Screen, ScreenHeader, SectionHeader, StaleDataBanner } from '@/components/ui';
import { useCompleteOnboarding, useUser } from '@/hooks/useAccount';
import { useFileImport } from '@/hooks/useFileImport';
import { useImportedRanges } from '@/hooks/useImportedRanges';
import { openConsumption } from '@/navigation/openConsumption';
import { formatMeterRef } from '@/utils/meterRef';

import { DownloadGuide } from './DownloadGuide';
import { ImportedRanges } from './ImportedRanges';
import { UploadRow } from './UploadRow';

function MismatchSheet({ mismatch: { fileMeterRef, homeMeterRef, fileCount }, onConfirm, onClose }) {
  const { t } = useTranslation('meter');
  const meterRefs = { fileMeterRef: formatMeterRef(fileMeterRef), homeMeterRef: formatMeterRef(homeMeterRef) };
  return (
    <ConfirmSheet
      isVisible
      title={t('mismatch.title')}
      message={t('mismatch.message', { count: fileCount, ...meterRefs })}
      confirmLabel={t('mismatch.confirm')}
      cancelLabel={t('mismatch.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

/** Ends onboarding, or opens the month of `lastDate` once onboarding is done. */
function FinishButton({ lastDate }) {
  const { t } = useTranslation('meter');
  const isOnboarded = useUser().data.onboardingStep === 'done';
  const completion = useCompleteOnboarding();
  if (isOnboarded)
    return <Button label={t('import.seeConsumption')} onPress={() => openConsumption('month', lastDate)} />;
  return <Button label={t('actions.continue')} onPress={completion.mutate} isLoading={completion.isPending} />;
}

/** Reachable from onboarding too. */
export function MeterImportScreen() {
  const { t } = useTranslation('meter');
  const { uploads, isBusy, pickFiles, retryUpload, mismatch, confirmMismatch, rejectMismatch } = useFileImport();
  const rangesQuery = useImportedRanges();
  const lastDates = uploads
    .filter(({ status }) => status === 'imported')
    .map(({ summary }) => summary.lastDate)
    .sort();

  const footer =
    lastDates.length > 0 && !isBusy ? (
      <>
        <FinishButton lastDate={lastDates.at(-1)} />
        <Button variant="link" label={t('import.chooseMore')} onPress={pickFiles} />
      </>
    ) : (
      <Button icon="document-attach-outline" label={t('import.choose')} onPress={pickFiles} isLoading={isBusy} />
    );

  return (
    <Screen header={<ScreenHeader title={t('import.title')} />} footer={footer}>
      <StaleDataBanner query={rangesQuery} />
      {uploads.length > 0 && (
        <>
          <SectionHeader title={t('import.progress', { importedCount: lastDates.length, count: uploads.length })} />
          <ListCard>
            {uploads.map((upload) => (
              <UploadRow key={upload.id} upload={upload} onRetry={() => retryUpload(upload)} />
            ))}
          </ListCard>
        </>
      )}
      {lastDates.length === 0 && <DownloadGuide />}
      <ImportedRanges query={rangesQuery} />
      {mismatch && <MismatchSheet mismatch={mismatch} onConfirm={confirmMismatch} onClose={rejectMismatch} />}
    </Screen>
  );
}
