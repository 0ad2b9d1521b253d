import {
  IGNORED_COLUMN,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportResource,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../../components/forms/PickerField';
import { MutedText } from '../../../components/layouts/MutedText';
import { SPACING } from '../../../constants/theme';
import type { ImportOptions } from '../../../hooks/office/integrations/imports';
import { useBreakpoint } from '../../../hooks/useBreakpoint';

interface ColumnMappingProps {
  resource: ImportResource;
  columns: ImportColumn[];
  options: ImportOptions;
  isDisabled: boolean;
  onChange: (options: ImportOptions) => void;
}

export function ColumnMapping({
  resource,
  columns,
  options,
  isDisabled,
  onChange,
}: ColumnMappingProps): ReactElement {
  const { t } = useTranslation('imports');
  const isDesktop = useBreakpoint('desktop');
  const mapping =
    options.columns?.split(',') ?? columns.map(({ field }) => field ?? IGNORED_COLUMN);
  const fieldOptions = [
    { value: IGNORED_COLUMN, label: t('columns.ignore') },
    ...IMPORT_FIELDS[resource].map((field) => ({ value: field, label: t(`fields.${field}`) })),
  ];

  return (
    <>
      <MutedText>{t('columns.hint')}</MutedText>
      <View style={styles.grid}>
        {columns.map(({ header, sample }, index) =>
          header || sample ? (
            <View key={index} style={[styles.cell, isDesktop && styles.desktopCell]}>
              <PickerField
                label={header || t('columns.unnamed', { number: index + 1 })}
                hint={sample ? t('columns.sample', { sample }) : t('columns.empty')}
                value={mapping[index] ?? IGNORED_COLUMN}
                options={fieldOptions}
                isDisabled={isDisabled}
                onChange={(field) =>
                  onChange({
                    ...options,
                    columns: mapping
                      .map((other, otherIndex) => (otherIndex === index ? field : other))
                      .join(','),
                  })
                }
              />
            </View>
          ) : null,
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  cell: { width: '100%', paddingHorizontal: SPACING.sm },
  desktopCell: { width: '33.33%' },
});
