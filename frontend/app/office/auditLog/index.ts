import type { ListParams } from '../../../hooks/office/listState';
import type { OfficeSection } from '../shell/section';
import { AuditLogScreen } from './AuditLogScreen';

declare module '../shell/section' {
  interface OfficeRoutes {
    AuditLog: ListParams | undefined;
  }
}

export const auditLogSection: OfficeSection = {
  icon: 'history',
  rootScreen: {
    name: 'AuditLog',
    path: 'audit-log',
    titleKey: 'auditLog:title',
    component: AuditLogScreen,
  },
  detailScreens: [],
};
