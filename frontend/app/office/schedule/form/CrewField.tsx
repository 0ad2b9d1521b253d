import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../../../components/buttons/IconButton';
import { PickerField } from '../../../../components/forms/PickerField';
import type { FieldProps } from '../../../../components/forms/types';
import { Row } from '../../../../components/layouts/Row';
import { RADIUS, SPACING } from '../../../../constants/theme';
import { PERSON_OPTIONS } from '../../../../hooks/office/company/people';
import { useRecordLabel, useRecordOptions } from '../../../../hooks/office/api/recordOptions';
import { ASSIGNEE_OPTIONS } from '../../../../hooks/office/workOrders/schedule';
import { createThemedStyles } from '../../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../../hooks/useBreakpoint';

interface MemberChipProps {
  id: string;
  isLead: boolean;
  /** Omitted for a person who works alone. */
  onToggleLead?: () => void;
  onRemove: () => void;
}

interface CrewFieldProps extends Omit<FieldProps<string[]>, 'label'> {
  lead: Omit<FieldProps<string | null>, 'label'>;
}

function MemberChip({ id, isLead, onToggleLead, onRemove }: MemberChipProps): ReactElement {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const isWide = useBreakpoint('wide');
  const name = useRecordLabel(PERSON_OPTIONS, id) ?? '…';
  return (
    <View style={[styles.chip, !isWide && styles.fullWidthChip]}>
      <Text variant="labelLarge" style={styles.name}>
        {isLead ? t('form.leadName', { name }) : name}
      </Text>
      {onToggleLead && (
        <IconButton
          icon={isLead ? 'star' : 'star-outline'}
          label={t(isLead ? 'form.removeLead' : 'form.makeLead', { name })}
          onPress={onToggleLead}
        />
      )}
      <IconButton icon="close" label={t('form.removeMember', { name })} onPress={onRemove} />
    </View>
  );
}

export function CrewField({
  value: memberIds,
  onChange,
  error,
  lead,
}: CrewFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { options, serverSearch } = useRecordOptions(ASSIGNEE_OPTIONS);
  const hasCrew = memberIds.length > 1;
  const toggleLead = (id: string): void => lead.onChange(id === lead.value ? null : id);
  return (
    <>
      {memberIds.length > 0 && (
        <Row>
          {memberIds.map((id) => (
            <MemberChip
              key={id}
              id={id}
              isLead={hasCrew && id === lead.value}
              onToggleLead={hasCrew ? () => toggleLead(id) : undefined}
              onRemove={() => onChange(memberIds.filter((memberId) => memberId !== id))}
            />
          ))}
        </Row>
      )}
      <PickerField
        label={t('form.addMember')}
        hint={t(hasCrew ? 'form.leadHint' : 'form.crewHint')}
        error={error ?? lead.error}
        value={null}
        options={options.filter(({ value }) => !memberIds.includes(value))}
        serverSearch={serverSearch}
        emptyMessage={t('form.noPeople')}
        onChange={(id) => onChange([...memberIds, id])}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.primaryContainer,
  },
  fullWidthChip: { width: '100%' },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingVertical: SPACING.sm,
    color: colors.onPrimaryContainer,
  },
}));
