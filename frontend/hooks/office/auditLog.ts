import {
  auditEventSchema,
  PAY_PRESETS,
  PAYROLL_FORMATS,
  type AuditEvent,
} from '@crewstamp/core/office';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../constants/preferences';
import {
  describeChanges,
  type AuditVocabulary,
  type FieldChangeText,
} from '../../services/office/auditText';
import { useFormat } from '../useFormat';
import { createResourceHooks } from './api/createResourceHooks';
import { useOfficeSession } from './session';

export const { useList: useAuditEvents } = createResourceHooks('audit-events', auditEventSchema);

export function useDescribeChanges(): (changes: AuditEvent['changes']) => FieldChangeText[] {
  const { t } = useTranslation(['auditLog', 'common', 'expenses', 'payroll']);
  const formatter = useFormat();
  const { timeZone, currency } = useOfficeSession().company;
  const vocabulary: AuditVocabulary = {
    fieldLabels: {
      ...Object.fromEntries(
        PAYROLL_FORMATS.map((format) => [format, t(`payroll:files.${format}.name`)]),
      ),
      ...t('payroll:codes.fields', { returnObjects: true }),
      ...t('fields', { returnObjects: true }),
    },
    valueLabels: {
      ...LANGUAGE_NAMES,
      ...Object.fromEntries(
        PAY_PRESETS.map((preset) => [preset, t(`payroll:rules.presets.${preset}.name`)]),
      ),
      ...t('common:roles', { returnObjects: true }),
      ...t('expenses:mileage.units', { returnObjects: true }),
      ...t('values', { returnObjects: true }),
    },
    emptyLabel: t('common:noSelection'),
    referenceLabel: t('reference'),
    formatter,
    timeZone,
    currency,
  };
  return (changes) => describeChanges(changes, vocabulary);
}
