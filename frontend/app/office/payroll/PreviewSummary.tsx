import {
  getPaidMinutes,
  MINUTE_FIELDS,
  type ManualLine,
  type PayrollLine,
  type PayrollPreview,
} from '@crewstamp/core/office';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { LoadedList } from '../../../components/office/list/LoadedList';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeNavigation } from '../shell/section';
import { TotalsCard } from './TotalsCard';

const COLLAPSED_LINE_COUNT = 5;
/** Limits the list of people without a payroll number. */
const MAX_PERSON_COUNT = 20;
const INITIAL_FIRM_COUNT = 10;

function LineRow({ line }: { line: PayrollLine | ManualLine }): ReactElement {
  const { t } = useTranslation(['payroll', 'timesheets']);
  const { formatCalendarDate, formatDuration, formatMoney } = useFormat();
  const figures = MINUTE_FIELDS.filter((field) => line[field] !== 0).map(
    (field) =>
      `${t(`timesheets:figures.${field}`)} ${line[field] > 0 ? '+' : ''}${formatDuration(line[field])}`,
  );
  const amount = line.currency && formatMoney(line.amountMinor, line.currency);
  return (
    <View>
      <Row>
        <Text variant="titleSmall">
          {line.displayName} · {formatCalendarDate(line.date, 'shortWithWeekday')}
        </Text>
        {'reason' in line && (
          <StatusChip tone="attention" label={t(`manualReasons.${line.reason}`)} />
        )}
      </Row>
      {line.description ? <MutedText>{line.description}</MutedText> : null}
      <MutedText>{[...figures, amount].filter(Boolean).join(' · ')}</MutedText>
    </View>
  );
}

interface LinesCardProps {
  kind: 'adjustments' | 'manualLines';
  /** The server sends only the first lines of `count`. */
  lines: readonly (PayrollLine | ManualLine)[];
  count: number;
}

function LinesCard({ kind, lines, count }: LinesCardProps): ReactElement | null {
  const { t } = useTranslation('payroll');
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card title={t(`summary.${kind}`, { count })}>
      <MutedText>{t(`summary.${kind}Hint`)}</MutedText>
      {visibleLines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      {visibleLines.length < lines.length && (
        <Row>
          <Button
            mode="text"
            icon="chevron-down"
            label={t('summary.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
      {isExpanded && lines.length < count && (
        <MutedText>{t('summary.moreInFile', { total: count - lines.length })}</MutedText>
      )}
    </Card>
  );
}

function FirmList({ firms }: Pick<PayrollPreview, 'firms'>): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatDuration } = useFormat();
  const formatTotals = useFormatTotals();
  return (
    <>
      <MutedText>{t('summary.firmsHint')}</MutedText>
      <LoadedList
        items={firms.map((totals) => ({ ...totals, id: totals.firm }))}
        initialCount={INITIAL_FIRM_COUNT}
        nameColumn={{
          title: t('files.Subcontractors.name'),
          flex: 2,
          getName: ({ firm }) => firm,
          getDescription: ({ personCount }) => t('summary.people', { count: personCount }),
        }}
        columns={[
          {
            title: t('batches.hours'),
            isNumeric: true,
            renderCell: (totals) => formatDuration(getPaidMinutes(totals)),
          },
          {
            title: t('summary.expenses'),
            isNumeric: true,
            renderCell: ({ reimbursements }) => formatTotals(reimbursements),
          },
        ]}
      />
    </>
  );
}

export function PreviewSummary({ preview }: { preview: PayrollPreview }): ReactElement {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation<OfficeNavigation>();
  const people = preview.peopleWithoutPayrollNumber;
  return (
    <>
      {people.length > 0 && (
        <Card>
          <Notice tone="error" message={t('summary.missingNumbers', { count: people.length })} />
          <View>
            {people.slice(0, MAX_PERSON_COUNT).map(({ userId, displayName }) => (
              <ListRow
                key={userId}
                label={displayName}
                right={<Icon name="pencil-outline" size={20} />}
                onPress={() => navigation.navigate('EditPerson', { id: userId })}
              />
            ))}
          </View>
        </Card>
      )}
      <TotalsCard totals={preview.totals} />
      <LinesCard kind="manualLines" lines={preview.manualLines} count={preview.manualLineCount} />
      <LinesCard kind="adjustments" lines={preview.adjustments} count={preview.adjustmentCount} />
      {preview.firms.length > 0 && <FirmList firms={preview.firms} />}
    </>
  );
}
