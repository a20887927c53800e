/** The design system. Screens import their building blocks from here. */
export { Banner } from './Banner';
export { Button } from './Button';
export { Card, Divider, LinkCard, ListCard } from './Card';
export { Checkbox } from './Checkbox';
export { DateField } from './DateTimeFields';
export { Field, FieldError, FieldRow } from './Field';
export { FocusedStatusBar } from './FocusedStatusBar';
export {
  FormCheckbox,
  FormDateField,
  FormOptionList,
  FormSegmentedControl,
  FormStepper,
  FormSwitch,
  FormTimeField,
  FormWeekdayPicker,
} from './FormControls';
export { FormDecimalField, FormPasswordField, FormTextField } from './FormTextFields';
export { BackButton, ScreenHeader, SectionHeader, TabHeader } from './Headers';
export { Hero } from './Hero';
export { HourAxis } from './HourAxis';
export { HouseIllustration } from './HouseIllustration';
export { Icon } from './Icon';
export { IconBadge } from './IconBadge';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { OptionList, RadioMark } from './OptionList';
export { Pill } from './Pill';
export { ProgressBar } from './ProgressBar';
export { QueryView, StaleDataBanner } from './QueryView';
export { Row } from './Row';
export { Screen } from './Screen';
export { SegmentedControl } from './SegmentedControl';
export { BottomSheet, ConfirmSheet, DiscardGuard } from './Sheets';
export { Skeleton, SkeletonCard } from './Skeleton';
export { EmptyView } from './StateViews';
export { Stepper } from './Stepper';
export { Switch } from './Switch';
export { Text } from './Text';
export { Timeline } from './Timeline';
export { ToastHost } from './ToastHost';
export { Touchable } from './Touchable';
export { WeekdayPicker } from './WeekdayPicker';
