import { useTranslation } from 'react-i18next';

import { OffpeakSummary } from '@/components/tariff/OffpeakSummary';
import { Button, Card, QueryView, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTariffVersions } from '@/hooks/useTariff';
import { findVersionInForce } from '@/utils/tariffEdit';

import { TariffPricesCard, TariffVersionList } from './TariffCards';

/** The prices in force and the history of versions. */
export function TariffScreen({ navigation }) {
  const { t } = useTranslation('tariff');
  const { formatDate, getToday } = useFormat();
  const versionsQuery = useTariffVersions();
  const openEditor = (params) => navigation.navigate('TariffEditor', params);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={versionsQuery.data && <Button label={t('editor.current')} onPress={openEditor} />}
      onRefresh={versionsQuery.refetch}
    >
      <QueryView query={versionsQuery}>
        {({ items: versions }) => {
          const current = findVersionInForce(versions, getToday());
          return (
            <>
              <TariffPricesCard tariff={current} />
              {current.kind === 'peak_offpeak' && (
                <Card>
                  <OffpeakSummary windows={current.offpeakWindows} hasTimes />
                </Card>
              )}
              <SectionHeader title={t('history.title')} />
              <TariffVersionList
                versions={versions}
                current={current}
                onSelect={({ id }) => openEditor({ versionId: id })}
              />
              <Text variant="caption" color="textSecondary" align="center">
                {t('history.estimateNotice', { date: formatDate(versions.at(-1).validFrom) })}
              </Text>
              <Button
                variant="link"
                icon="add"
                label={t('history.addEarlier')}
                onPress={() => openEditor({ isEarlierPrice: true })}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
