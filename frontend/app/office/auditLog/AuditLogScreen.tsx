import { DISTANCE_UNITS } from '@crewstamp/core';
import { AUDIT_SUBJECT_TYPES, type AuditEvent } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { DateRangeFilter } from '../../../components/office/list/DateRangeFilter';
import { OptionFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { useAuditEvents, useDescribeChanges } from '../../../hooks/office/auditLog';
import { useListState } from '../../../hooks/office/listState';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { ChangeList } from './ChangeList';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('auditLog');
  const { formatDateTime } = useFormat();
  const { formatRate } = useMileageFormat();
  const { timeZone } = useOfficeSession().company;
  const list = useListState();
  const query = useAuditEvents(list.queryParams);
  const describeChanges = useDescribeChanges();
  const importLabels: Record<string, string> = t('importedResources', { returnObjects: true });

  /** `name` is as the server stores it, such as "0.418 EUR/km". */
  function formatRateName(name: string): string {
    const [rate, currency, unitText] = name.split(/[ /]/);
    const unit = DISTANCE_UNITS.find((candidate) => candidate === unitText);
    return rate && currency && unit ? formatRate({ rate, currency, unit }) : name;
  }

  function getSubjectName({ subjectType, subjectName }: AuditEvent): string {
    if (subjectType === 'PayrollBatch') return `${t('subjects.PayrollBatch')} ${subjectName}`;
    if (subjectType === 'MileageRate') return formatRateName(subjectName);
    const name = subjectType === 'Import' ? importLabels[subjectName] : subjectName;
    return name || t(`subjects.${subjectType}`);
  }

  function renderChanges(event: AuditEvent): ReactElement | null {
    const changes = describeChanges(event.changes);
    return changes.length > 0 ? <ChangeList changes={changes} /> : null;
  }

  return (
    <Screen width="wide">
      <PageHeading title={t('heading')} subtitle={t('subtitle')} />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={
          <>
            <DateRangeFilter />
            <OptionFilter
              name="subjectType"
              label={t('kind')}
              options={AUDIT_SUBJECT_TYPES.map((type) => ({
                value: type,
                label: t(`subjects.${type}`),
              }))}
            />
          </>
        }
        nameColumn={{
          title: t('what'),
          flex: 1.3,
          getName: getSubjectName,
          getDescription: ({ subjectType, action }) =>
            `${t(`subjects.${subjectType}`)} · ${t(`actions.${action}`)}`,
        }}
        columns={[
          { title: t('details'), flex: 2.6, isFullWidth: true, renderCell: renderChanges },
          {
            title: t('who'),
            renderCell: ({ actorType, actorName }) =>
              t(`actors.${actorType}`, { name: actorName || t('erasedActor') }),
          },
          {
            title: t('when'),
            flex: 1.2,
            defaultOrder: 'desc',
            renderCell: ({ at }) => formatDateTime(at, timeZone),
          },
        ]}
        emptyState={{ icon: 'history', title: t('empty') }}
      />
    </Screen>
  );
}
