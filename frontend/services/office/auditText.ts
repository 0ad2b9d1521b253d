import { dateSchema, idSchema, localInstantSchema } from '@crewstamp/core';
import { formatWeekdayName, type AuditEvent } from '@crewstamp/core/office';
import { capitalizeText, localizeDecimal, type Formatter } from '../i18n/format';

/** People type these, so a value is shown as it is even when it resembles an enum, id or date. */
const FREE_TEXT_FIELD =
  /(name|title|description|notes?|reason|address|firm|ref|number|code|component|item)$/i;
const ID_SUFFIX = /Ids?$/;
const ENUM_VALUE = /^([A-Z][a-z]+)+$/;
/** These repeat the time of the event, or what another field says. */
const REDUNDANT_FIELDS = new Set([
  'registeredAt',
  'startedAt',
  'completedAt',
  'cancelledAt',
  'siteCount',
  'hasPassword',
]);
/** Enough for a coordinate. */
const MAX_FRACTION_DIGITS = 6;

export interface AuditVocabulary {
  /** By field name. A field without a label gets its name split into words. */
  fieldLabels: Record<string, string>;
  /** By enum value, `true` and `false`. */
  valueLabels: Record<string, string>;
  emptyLabel: string;
  /** Replaces an id. */
  referenceLabel: string;
  formatter: Formatter;
  timeZone: string;
  currency: string;
}

export interface FieldChangeText {
  field: string;
  label: string;
  /** Null when the field had no value. */
  before: string | null;
  after: string;
}

type FieldChange = [field: string, values: AuditEvent['changes'][string]];

function isEmpty(value: unknown): boolean {
  return value === null || value === undefined || value === '';
}

/** Converts `weekStartsOn` to "Week starts on". */
function splitIdentifier(identifier: string): string {
  const words = identifier.replace(/([a-z\d])([A-Z])/g, '$1 $2').toLowerCase();
  return capitalizeText(words);
}

function getFieldLabel(field: string, { fieldLabels }: AuditVocabulary): string {
  return (
    fieldLabels[field.replace(ID_SUFFIX, 'Name')] ?? splitIdentifier(field.replace(ID_SUFFIX, ''))
  );
}

function formatText(text: string, vocabulary: AuditVocabulary): string {
  const { formatter, timeZone } = vocabulary;
  if (idSchema.safeParse(text).success) return vocabulary.referenceLabel;
  if (localInstantSchema.safeParse(text).success) return formatter.formatDateTime(text, timeZone);
  if (dateSchema.safeParse(text).success) return formatter.formatCalendarDate(text);
  return vocabulary.valueLabels[text] ?? (ENUM_VALUE.test(text) ? splitIdentifier(text) : text);
}

function formatQuantity(
  field: string,
  value: number,
  { formatter, currency }: AuditVocabulary,
): string {
  if (field.endsWith('Minor')) return formatter.formatMoney(value, currency);
  if (field === 'weekStartsOn') return formatWeekdayName(value, formatter.locale);
  if (/minutes/i.test(field)) return formatter.formatDuration(value);
  if (field.endsWith('M')) return formatter.formatDistance(value);
  return formatter.formatNumber(value, MAX_FRACTION_DIGITS);
}

function formatValue(field: string, value: unknown, vocabulary: AuditVocabulary): string {
  if (isEmpty(value)) return vocabulary.emptyLabel;
  if (Array.isArray(value)) {
    return (
      value.map((item) => formatValue(field, item, vocabulary)).join(', ') || vocabulary.emptyLabel
    );
  }
  if (value instanceof Object) {
    return Object.entries(value)
      .filter(([, item]) => !isEmpty(item) && !(Array.isArray(item) && item.length === 0))
      .map(
        ([key, item]) => `${getFieldLabel(key, vocabulary)}: ${formatValue(key, item, vocabulary)}`,
      )
      .join('\n');
  }
  if (typeof value === 'number') return formatQuantity(field, value, vocabulary);
  const text = String(value);
  if (field === 'rate') return localizeDecimal(text, vocabulary.formatter.locale);
  if (field === 'timeZone') return text.replaceAll('_', ' ');
  return FREE_TEXT_FIELD.test(field) ? text : formatText(text, vocabulary);
}

/** An id is shown only when it replaces another and no changed name says so already. */
function isShown(field: string, changes: AuditEvent['changes']): boolean {
  const { before, after } = changes[field] ?? {};
  if (ID_SUFFIX.test(field)) return !isEmpty(before) && !changes[field.replace(ID_SUFFIX, 'Name')];
  return !REDUNDANT_FIELDS.has(field) && !(isEmpty(before) && isEmpty(after));
}

function isGroup(value: unknown): value is Record<string, unknown> {
  return value instanceof Object && !Array.isArray(value);
}

/** Replaces an edited group of settings, such as `payRules`, with the settings that differ. */
function expandGroup([field, { before, after }]: FieldChange): FieldChange[] {
  if (!isGroup(before) || !isGroup(after)) return [[field, { before, after }]];
  return Object.keys({ ...before, ...after })
    .filter((key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]))
    .map((key) => [key, { before: before[key], after: after[key] }]);
}

/** Describes values by their shape, so a field that has no label yet still reads as plain words. */
export function describeChanges(
  changes: AuditEvent['changes'],
  vocabulary: AuditVocabulary,
): FieldChangeText[] {
  return Object.entries(changes)
    .filter(([field]) => isShown(field, changes))
    .flatMap(expandGroup)
    .map(([field, { before, after }]) => ({
      field,
      label: getFieldLabel(field, vocabulary),
      before: isEmpty(before) ? null : formatValue(field, before, vocabulary),
      after: formatValue(field, after, vocabulary),
    }));
}
