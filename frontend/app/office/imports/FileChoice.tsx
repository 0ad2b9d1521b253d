import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@crewstamp/core';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { PickerField } from '../../../components/forms/PickerField';
import { IconDisc } from '../../../components/icons/IconDisc';
import { MutedText } from '../../../components/layouts/MutedText';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { ImportFlow } from '../../../hooks/office/integrations/useImportFlow';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useDescribeImportError } from './useDescribeImportError';

export function FileChoice({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const describeImportError = useDescribeImportError();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);
  const { upload } = flow;
  const report = flow.preview.data;
  const readError = report?.columns.length === 0 ? report.errors[0] : undefined;
  const errorMessage = readError ? describeImportError(readError) : flow.fileErrorMessage;

  function chooseFirstFile(files: FileList | null): void {
    if (files?.[0] && !flow.isImporting) void flow.chooseFile(files[0]);
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') chooseFirstFile(event.dataTransfer.files);
  }

  return (
    <>
      <div onDragOver={handleDrag} onDragLeave={handleDrag} onDrop={handleDrag}>
        <ButtonRow
          style={[
            styles.dropZone,
            !upload && styles.emptyDropZone,
            isDragging && styles.activeDropZone,
          ]}
        >
          <IconDisc icon={upload ? 'file-table-outline' : 'tray-arrow-up'} />
          <View style={styles.text}>
            <Text variant="titleMedium">{upload?.fileName ?? t('file.drop')}</Text>
            {!upload && (
              <MutedText>
                {t('file.limits', {
                  megabytes: MAX_IMPORT_BYTES / 1e6,
                  rows: formatNumber(MAX_IMPORT_ROWS),
                })}
              </MutedText>
            )}
          </View>
          <Button
            mode={upload ? 'outlined' : 'contained'}
            label={t(upload ? 'file.change' : 'file.choose')}
            isDisabled={flow.isImporting}
            onPress={() => inputRef.current?.click()}
          />
        </ButtonRow>
        <input
          ref={inputRef}
          hidden
          type="file"
          accept=".xlsx,.csv,.tsv,.txt"
          onChange={({ target }) => {
            chooseFirstFile(target.files);
            // Otherwise choosing the same file again, after correcting it, fires no event.
            target.value = '';
          }}
        />
      </div>
      <ErrorNotice message={errorMessage} />
      {report && report.sheetNames.length > 1 && (
        <PickerField
          label={t('file.sheet')}
          value={upload?.options.sheet ?? report.sheet}
          options={report.sheetNames.map((name) => ({ value: name, label: name }))}
          isDisabled={flow.isImporting}
          onChange={(sheet) => flow.setOptions({ sheet })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dropZone: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  emptyDropZone: { paddingVertical: SPACING.xxl },
  activeDropZone: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
