/** The three groups of the schedule editor: days, times and action. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldError,
  FieldRow,
  FormDateField,
  FormTimeField,
  SegmentedControl,
  Stepper,
  Timeline,
  WeekdayPicker,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useScheduleFormat } from '@/hooks/useScheduleFormat';
import { listScheduleActions } from '@/utils/deviceControls';
import { findSharedWeekday, intersectSpans, isOvernight } from '@/utils/scheduleSpans';

/** Binds `component` without a visible label, so that the editor fits a phone's height. */
function UnlabelledField({ component: Control, control, name, rules, ...controlProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <>
      <Control value={field.value} onChange={field.onChange} {...controlProps} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

/** Weekly on some weekdays, or once on a date. */
export function DayFields({ control, draft }) {
  const { t } = useTranslation('schedules');
  const { getToday } = useFormat();
  const options = ['weekly', 'once'].map((value) => ({ value, label: t(`editor.${value}`) }));
  const validateDays = (days, { repeat }) => repeat === 'once' || days.length > 0 || t('fieldErrors.days.required');

  return (
    <>
      <UnlabelledField
        component={SegmentedControl}
        control={control}
        name="repeat"
        label={t('editor.repeat')}
        options={options}
      />
      {draft.date ? (
        <FormDateField control={control} name="date" label={t('editor.date')} minimumDate={getToday()} />
      ) : (
        <UnlabelledField
          component={WeekdayPicker}
          control={control}
          name="days"
          label={t('editor.days')}
          rules={{ validate: validateDays }}
        />
      )}
    </>
  );
}

/** The start and end, on a timeline with the other schedules of the same days and the overlap. */
export function TimeFields({ control, draft, otherSchedules, overlappingSchedule }) {
  const { t } = useTranslation('schedules');
  const { formatDate, formatWeekday } = useFormat();
  const { formatTimes } = useScheduleFormat();
  const sameDaySchedules = otherSchedules.filter((other) => findSharedWeekday(draft, other));
  const overlapSpans = overlappingSchedule ? intersectSpans(draft, overlappingSchedule) : [];
  const spans = [
    ...sameDaySchedules.map((other) => ({ ...other, color: 'muted' })),
    { ...draft, color: 'positive' },
    ...overlapSpans.map((span) => ({ ...span, color: 'error' })),
  ];

  function formatOverlap(other) {
    const day = other.date
      ? formatDate(other.date, 'EEEE d MMMM')
      : formatWeekday(findSharedWeekday(draft, other) ?? other.days[0], 'EEEE');
    return t('editor.overlap', { day, times: formatTimes(other) });
  }

  return (
    <>
      <FieldRow>
        <FormTimeField
          control={control}
          name="start"
          label={t('editor.start')}
          rules={{ deps: ['end'] }}
          isInvalid={Boolean(overlappingSchedule)}
        />
        <FormTimeField
          control={control}
          name="end"
          label={t('editor.end')}
          unit={isOvernight(draft) ? t('editor.nextDay') : undefined}
          rules={{ validate: (end, { start }) => end !== start || t('editor.sameTimes') }}
        />
      </FieldRow>
      <Timeline spans={spans} hasAxis />
      {overlappingSchedule && <FieldError message={formatOverlap(overlappingSchedule)} />}
    </>
  );
}

/** The actions that `device` accepts, and the temperature of a setpoint action. */
export function ActionFields({ control, draft, device }) {
  const { t } = useTranslation('schedules');
  const { formatTemperature } = useScheduleFormat();
  const options = listScheduleActions(device).map((value) => ({ value, label: t(`editor.actionLabels.${value}`) }));
  const range = device.capabilities.setpoint;

  return (
    <>
      {options.length > 1 && (
        <UnlabelledField
          component={SegmentedControl}
          control={control}
          name="action"
          label={t('editor.action')}
          options={options}
        />
      )}
      {draft.action === 'setpoint' && range && (
        <UnlabelledField
          component={Stepper}
          control={control}
          name="setpointC"
          label={t('editor.setpoint')}
          size="large"
          min={range.minC}
          max={range.maxC}
          step={range.stepC}
          formatValue={formatTemperature}
        />
      )}
    </>
  );
}
