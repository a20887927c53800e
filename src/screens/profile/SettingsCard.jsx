import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useSettingSummaries } from '@/hooks/useSettingSummaries';

const SETTINGS = [
  { name: 'home', routeName: 'HomeEditor', icon: 'home-outline', iconTint: 'tintYellow' },
  { name: 'tariff', routeName: 'Tariff', icon: 'pricetag-outline', iconTint: 'tintPurple' },
  { name: 'meter', routeName: 'Meter', icon: 'speedometer-outline', iconTint: 'tintGreen' },
  { name: 'budget', routeName: 'BudgetSettings', icon: 'wallet-outline', iconTint: 'tintBlue' },
];

/** The rows that open the home's settings, each with its current value. */
export function SettingsCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const summaries = useSettingSummaries();

  return (
    <ListCard>
      {SETTINGS.map(({ name, routeName, ...iconProps }) => (
        <ListRow
          key={name}
          title={t(`settings.${name}`)}
          subtitle={summaries[name]}
          onPress={() => navigation.navigate(routeName)}
          {...iconProps}
        />
      ))}
    </ListCard>
  );
}
