import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCards } from '../../../components/forms/RadioCards';
import type { Option } from '../../../components/forms/types';
import { ConfirmDialog, type ConfirmDialogProps } from '../../../components/modals/ConfirmDialog';
import type { ChangeScope } from '../../../hooks/office/workOrders/schedule';
import { useAction } from '../../../hooks/office/forms/useAction';

/** What decides the scopes that a change to an order can have. */
export interface ScopeContext {
  assigneeName: string;
  hasCrew: boolean;
  hasFollowingWeeks: boolean;
}

interface ScopeFieldProps {
  context: ScopeContext;
  value: ChangeScope;
  onChange: (scope: ChangeScope) => void;
}

/** Renders nothing for a single order, whose only scope is `Job`. */
export function ScopeField({ context, ...fieldProps }: ScopeFieldProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { assigneeName, hasCrew, hasFollowingWeeks } = context;
  const options: Option<ChangeScope>[] = [
    { value: 'Job', label: t(hasCrew ? 'scope.crew' : 'scope.week') },
  ];
  if (hasCrew) options.unshift({ value: 'Order', label: t('scope.order', { name: assigneeName }) });
  if (hasFollowingWeeks) {
    options.push({
      value: 'Following',
      label: t(hasCrew ? 'scope.crewFollowing' : 'scope.following'),
    });
  }
  if (options.length === 1) return null;
  return <RadioCards {...fieldProps} label={t('scope.label')} options={options} />;
}

interface ScopeDialogProps extends Omit<ConfirmDialogProps, 'isVisible' | 'onConfirm'> {
  context: ScopeContext;
  /** The dialog stays open and shows the error when this rejects. */
  onConfirm: (scope: ChangeScope) => Promise<void>;
}

export function ScopeDialog({
  context,
  onConfirm,
  ...dialogProps
}: ScopeDialogProps): ReactElement {
  const [scope, setScope] = useState<ChangeScope>('Job');
  const action = useAction(async () => {
    await onConfirm(scope);
    dialogProps.onDismiss();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      isLoading={action.isRunning}
      errorMessage={action.errorMessage}
      onConfirm={action.runAction}
    >
      <ScopeField context={context} value={scope} onChange={setScope} />
    </ConfirmDialog>
  );
}
