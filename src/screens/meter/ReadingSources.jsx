/** The three sources of readings, shared by onboarding and the Meter screen. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryView, SectionHeader, SkeletonCard } from '@/components/ui';
import { useFeatures } from '@/hooks/useFeatures';
import { useMeterLink } from '@/hooks/useMeterLink';

import { LinkForm } from './LinkForm';
import { LinkNotices } from './LinkNotices';
import { LinkStatusCard } from './LinkStatusCard';

const SKELETON = <SkeletonCard height={300} />;

function LinkSection({ link }) {
  if (!link) return <LinkForm />;
  return (
    <>
      <LinkStatusCard link={link} />
      <LinkNotices link={link} />
    </>
  );
}

function OfferedSources({ features, linkQuery }) {
  const { t } = useTranslation('meter');
  const navigation = useNavigation();
  return (
    <>
      {features.meterLink && (
        <>
          <QueryView query={linkQuery} skeleton={SKELETON}>
            {(link) => <LinkSection link={link} />}
          </QueryView>
          <SectionHeader title={t('sources.otherWays')} />
        </>
      )}
      <ListCard>
        <ListRow
          icon="document-text-outline"
          iconTint="tintYellow"
          title={t('import.title')}
          subtitle={t('sources.importSubtitle')}
          onPress={() => navigation.navigate('MeterImport')}
        />
        {features.devices && (
          <ListRow
            icon="pulse"
            iconTint="tintGreen"
            title={t('sources.liveReader')}
            subtitle={t('sources.liveReaderSubtitle')}
            onPress={() => navigation.navigate('LiveReader')}
          />
        )}
      </ListCard>
    </>
  );
}

/** Offers only the sources that the server is configured for. */
export function ReadingSources() {
  const featuresQuery = useFeatures();
  const linkQuery = useMeterLink();
  return (
    <QueryView query={featuresQuery} skeleton={SKELETON} hasBanner={false}>
      {(features) => <OfferedSources features={features} linkQuery={linkQuery} />}
    </QueryView>
  );
}
