import { useState, type ReactElement } from 'react';
import { FieldButton } from './FieldButton';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';
import type { FieldProps } from './types';

export interface PickerFieldProps<Value extends string>
  extends
    FieldProps<Value | null, Value>,
    Pick<PickerSheetProps<Value>, 'options' | 'onClear' | 'serverSearch' | 'emptyMessage'> {
  /** The label of `value`, for when `options` may not include it. */
  valueLabel?: string;
}

export function PickerField<Value extends string>({
  value,
  valueLabel,
  onChange,
  onClear,
  options,
  serverSearch,
  emptyMessage,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? valueLabel;

  function closeSheet(): void {
    setIsOpen(false);
    serverSearch?.onChangeText('');
  }

  function selectValue(selectedValue: Value): void {
    closeSheet();
    onChange(selectedValue);
  }

  function clearValue(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        value={selectedLabel}
        icon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={value}
          serverSearch={serverSearch}
          emptyMessage={emptyMessage}
          onSelect={selectValue}
          onClear={onClear && clearValue}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
