import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyView } from '@/components/ui';
import { navigateToTab } from '@/navigation/navigationRef';

// A reason without a `route` leads to the Devices tab.
const EMPTY_REASONS = {
  no_device: { icon: 'sparkles', iconTint: 'tintYellow', route: 'AddDevice' },
  rated_power_required: { icon: 'flash', iconTint: 'tintYellow' },
  learning: { icon: 'hourglass-outline', iconTint: 'tintBlue' },
  nothing_to_gain: { icon: 'checkmark-done', iconTint: 'tintGreen', route: 'Tariff' },
};

/**
 * Says why no suggestion is open and offers the next action. `isCompact` leaves the screen to the accepted ones.
 * @param {{ reason: import('@/api/schema').components['schemas']['SuggestionEmptyReason'],
 *   remainingDayCount?: number, isCompact: boolean }} props
 */
export function NoSuggestionsView({ reason, remainingDayCount, isCompact }) {
  const { t } = useTranslation('suggestions');
  const navigation = useNavigation();
  const { icon, iconTint, route } = EMPTY_REASONS[reason];
  const content = {
    icon,
    title: t(`empty.${reason}.title`, { count: remainingDayCount }),
    message: t(`empty.${reason}.message`),
    actionLabel: t(`empty.${reason}.action`),
    onAction: () => (route ? navigation.navigate(route) : navigateToTab('Devices')),
  };
  return isCompact ? <Banner {...content} /> : <EmptyView iconTint={iconTint} {...content} />;
}
