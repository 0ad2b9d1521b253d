import type { ReactElement } from 'react';
import { useListParams } from '../../../hooks/office/listState';
import {
  useRecordLabel,
  useRecordOptions,
  type OptionSource,
} from '../../../hooks/office/api/recordOptions';
import { PickerSheet, type ServerSearch } from '../../forms/PickerSheet';
import type { Option } from '../../forms/types';
import { FilterChip } from './FilterChip';

interface FilterProps {
  /** The name of the parameter in the page's URL and in the API's query. */
  name: string;
  label: string;
}

interface OptionFilterProps extends FilterProps {
  options: readonly Option[];
  serverSearch?: ServerSearch;
  /** The label of a value that `options` does not include. */
  valueLabel?: string;
}

export function OptionFilter({
  name,
  label,
  options,
  serverSearch,
  valueLabel = '…',
}: OptionFilterProps): ReactElement {
  const [params, setParams] = useListParams();
  const value = params[name];
  const selectedLabel = options.find((option) => option.value === value)?.label ?? valueLabel;

  return (
    <FilterChip
      label={label}
      valueLabel={value === undefined ? undefined : selectedLabel}
      onRemove={() => setParams({ [name]: undefined })}
      renderEditor={(closeEditor) => (
        <PickerSheet
          title={label}
          options={options}
          serverSearch={serverSearch}
          value={value ?? null}
          onDismiss={closeEditor}
          onSelect={(selectedValue) => {
            closeEditor();
            serverSearch?.onChangeText('');
            setParams({ [name]: selectedValue });
          }}
        />
      )}
    />
  );
}

/** Filters by the id of a record, which is searched on the server. */
export function RecordFilter<Item>({
  source,
  ...filterProps
}: FilterProps & { source: OptionSource<Item> }): ReactElement {
  const [params] = useListParams();
  const optionProps = useRecordOptions(source);
  const valueLabel = useRecordLabel(source, params[filterProps.name] ?? null);
  return <OptionFilter {...filterProps} {...optionProps} valueLabel={valueLabel} />;
}
