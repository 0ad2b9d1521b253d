import type { ReactElement } from 'react';

interface SegmentsProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

// Plain DOM: the panel can render in the parent of the app's iframe, where the UI kit has no styles.

export function Segments<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {(Object.keys(optionLabels) as Value[]).map((option) => (
          <label key={option}>
            <input
              type="radio"
              name={label}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {optionLabels[option]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
