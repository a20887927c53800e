/** Pickers and toggles bound to react-hook-form through `control`, `name` and `rules`. */
import { useController } from 'react-hook-form';

import { Checkbox } from './Checkbox';
import { DateField, TimeField } from './DateTimeFields';
import { Field } from './Field';
import { OptionList } from './OptionList';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { Switch } from './Switch';
import { WeekdayPicker } from './WeekdayPicker';

/** Binds a component that draws its own label and error. */
function bindField(FieldComponent) {
  return function BoundField({ control, name, rules, ...props }) {
    const { field, fieldState } = useController({ control, name, rules });
    return (
      <FieldComponent value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
    );
  };
}

/** Binds a bare control and wraps it in a `Field`. */
function bindControl(Control, { hasLabelAbove = true } = {}) {
  return bindField(function ControlField({ error, hint, ...props }) {
    return (
      <Field label={hasLabelAbove && props.label} error={error} hint={hint}>
        <Control {...props} />
      </Field>
    );
  });
}

/** A bound `TimeField`. */
export const FormTimeField = bindField(TimeField);
/** A bound `DateField`. */
export const FormDateField = bindField(DateField);
/** A bound `SegmentedControl` below its label. */
export const FormSegmentedControl = bindControl(SegmentedControl);
/** A bound `OptionList` below its label. */
export const FormOptionList = bindControl(OptionList);
/** A bound `Stepper` below its label. */
export const FormStepper = bindControl(Stepper);
/** A bound `WeekdayPicker` below its label. */
export const FormWeekdayPicker = bindControl(WeekdayPicker);
/** A bound `Switch`, for the `right` of a `ListRow`. */
export const FormSwitch = bindControl(Switch, { hasLabelAbove: false });
/** A bound `Checkbox`. */
export const FormCheckbox = bindControl(Checkbox, { hasLabelAbove: false });
