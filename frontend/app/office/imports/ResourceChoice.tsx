import { IMPORT_RESOURCES, SPREADSHEET_FORMATS, type ImportResource } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { Button } from '../../../components/buttons/Button';
import type { FieldProps } from '../../../components/forms/types';
import { MutedText } from '../../../components/layouts/MutedText';
import { useTemplateDownload } from '../../../hooks/office/integrations/imports';

export function ResourceChoice(props: Omit<FieldProps<ImportResource>, 'label'>): ReactElement {
  const { t } = useTranslation('imports');
  const download = useTemplateDownload(props.value, t(`resources.${props.value}.name`));
  return (
    <>
      <ChoiceChips
        {...props}
        isLabelHidden
        label={t('steps.resource')}
        options={IMPORT_RESOURCES.map((value) => ({ value, label: t(`resources.${value}.name`) }))}
      />
      <MutedText>{t(`resources.${props.value}.hint`)}</MutedText>
      <ButtonRow>
        {SPREADSHEET_FORMATS.map((format) => (
          <Button
            key={format}
            mode="outlined"
            icon="download"
            label={t(`template.${format}`)}
            isLoading={download.isPending && download.variables === format}
            onPress={() => download.mutate(format)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
