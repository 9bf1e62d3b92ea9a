import './forms.css';

import { type FieldValidator, useField } from 'formik';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useId,
} from 'react';

export interface Option {
  value: string;
  label: string;
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** For a rule that the operation's schema cannot check. */
  validate?: FieldValidator;
}

interface ControlProps {
  id: string;
  name: string;
  value: string;
  onChange: (event: { target: { value: string } }) => void;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option[] {
  return values.map(value => ({ value, label: getLabel(value) }));
}

/** Fields are marked as touched by a submission only, so that no error moves a button while it is clicked. */
function LabelledField({
  name,
  label,
  hint,
  validate,
  children,
}: FieldProps & {
  children: (controlProps: ControlProps) => ReactNode;
}): ReactElement {
  const id = useId();
  const [{ value }, meta, { setValue }] = useField<string>({ name, validate });
  const error = meta.touched ? meta.error : undefined;

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        name,
        value,
        onChange: ({ target }) => void setValue(target.value),
        'aria-invalid': error !== undefined,
        'aria-describedby': `${id}-message`,
      })}
      <p
        id={`${id}-message`}
        className={error ? 'field-error' : 'field-hint'}
        aria-live="polite"
      >
        {error ?? hint}
      </p>
    </div>
  );
}

type TextFieldProps = FieldProps &
  Pick<
    ComponentProps<'input'>,
    'type' | 'inputMode' | 'autoComplete' | 'autoFocus'
  > & { unit?: string };

export function TextField({
  name,
  label,
  hint,
  validate,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <LabelledField name={name} label={label} hint={hint} validate={validate}>
      {controlProps => (
        <div className="input-group">
          <input
            className="control"
            autoComplete="off"
            {...controlProps}
            {...inputProps}
          />
          {unit && <span className="input-unit">{unit}</span>}
        </div>
      )}
    </LabelledField>
  );
}

/** Holds euros as text, which `parseAmountCents` reads. */
export function AmountField(props: FieldProps): ReactElement {
  return <TextField {...props} inputMode="decimal" unit="€" />;
}

export function TextAreaField(props: FieldProps): ReactElement {
  return (
    <LabelledField {...props}>
      {controlProps => (
        <textarea className="control" rows={3} {...controlProps} />
      )}
    </LabelledField>
  );
}

export function OptionList({ options }: { options: Option[] }): ReactElement[] {
  return options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function SelectField({
  options,
  ...props
}: FieldProps & { options: Option[] }): ReactElement {
  return (
    <LabelledField {...props}>
      {controlProps => (
        <select className="control" {...controlProps}>
          <OptionList options={options} />
        </select>
      )}
    </LabelledField>
  );
}

export function CheckboxField({
  name,
  label,
}: Pick<FieldProps, 'name' | 'label'>): ReactElement {
  const [{ checked, onChange }] = useField({ name, type: 'checkbox' });
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        name={name}
        checked={checked}
        onChange={onChange}
      />
      {label}
    </label>
  );
}

export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className="field-grid">{children}</div>;
}
