import { acknowledgementSchema, defaultToNull, type Acknowledgement } from '@crewstamp/core';
import {
  deviceSchema,
  joinCodeSchema,
  type Device,
  type DeviceChange,
  type JoinCode,
  type NewDevice,
} from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createResourceHooks } from '../api/createResourceHooks';
import { useDownload, useOfficeMutation, useOfficeQuery, type Mutation } from '../api/requests';

const PATH = 'devices';
const JOIN_CODE_PATH = 'join-code';

export const { useList: useDevices, useSave: useSaveDevice } = createResourceHooks<
  Device,
  NewDevice | DeviceChange
>(PATH, deviceSchema);

export function useApproveDevices(): Mutation<Acknowledgement, string[]> {
  return useOfficeMutation(acknowledgementSchema, (ids) => ({
    method: 'POST',
    url: `${PATH}/approve`,
    data: { ids },
  }));
}

export function useStopHandover(): Mutation<Device, string> {
  return useOfficeMutation(deviceSchema, (id) => ({
    method: 'POST',
    url: `${PATH}/${id}/stop-handover`,
  }));
}

/** The data is null when the company has no valid join code. */
export function useJoinCode(): UseQueryResult<JoinCode | null> {
  return useOfficeQuery(defaultToNull(joinCodeSchema), JOIN_CODE_PATH);
}

export function useCreateJoinCode(): Mutation<JoinCode, void> {
  return useOfficeMutation(joinCodeSchema, () => ({ method: 'POST', url: JOIN_CODE_PATH }));
}

export function useDownloadJoinPoster(): Mutation<void, void> {
  const { t } = useTranslation('devices');
  return useDownload(() => ({
    url: `${JOIN_CODE_PATH}/poster`,
    fileName: `${t('join.title')}.pdf`,
  }));
}
