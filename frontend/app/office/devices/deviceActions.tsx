import type { Device } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import {
  useApproveDevices,
  useSaveDevice,
  useStopHandover,
} from '../../../hooks/office/company/devices';

export function DeviceActions({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation('devices');
  const saveDevice = useSaveDevice();
  const stopHandover = useStopHandover();
  const name = device.name ?? device.code;
  const lastUserRow = device.lastUserName !== null && (
    <DetailRow label={t('lastUser')} value={device.lastUserName} />
  );

  if (device.status === 'Registered') {
    return (
      <ConfirmButton
        mode="text"
        tone="error"
        label={t('revoke.label')}
        question={t('revoke.question', { name })}
        message={t('revoke.message')}
        onConfirm={() => saveDevice.mutateAsync({ id: device.id, data: { status: 'Revoked' } })}
      >
        {lastUserRow}
      </ConfirmButton>
    );
  }
  if (device.status === 'Revoked' && device.canHandOver) {
    return (
      <ConfirmButton
        mode="text"
        tone="error"
        label={t('handover.label')}
        question={t('handover.question', { name })}
        message={t('handover.message')}
        onConfirm={() => stopHandover.mutateAsync(device.id)}
      >
        {lastUserRow}
      </ConfirmButton>
    );
  }
  return null;
}

interface ApproveDevicesButtonProps {
  devices: Device[];
  onApproved: () => void;
}

export function ApproveDevicesButton({
  devices,
  onApproved,
}: ApproveDevicesButtonProps): ReactElement {
  const { t } = useTranslation('devices');
  const approval = useApproveDevices();

  async function approveDevices(): Promise<void> {
    await approval.mutateAsync(devices.map(({ id }) => id));
    onApproved();
  }

  return (
    <ConfirmButton
      tone="working"
      icon="check"
      label={t('approveMany.label')}
      question={t('approveMany.question', { count: devices.length })}
      message={t('approveMany.message')}
      onConfirm={approveDevices}
    />
  );
}
