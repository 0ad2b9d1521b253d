import type { Device, DevicesQuery, JoinCode, Page } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database, WithIntegerBooleans } from '../database';
import { buildSearchText, selectPage } from '../pagination';
import { defineNameField, defineOwnTextField } from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';

export interface StoredDevice extends Device {
  installIdHash: string | null;
}

type DeviceRow = WithIntegerBooleans<StoredDevice>;

const DEVICE_COLUMNS = `
  devices.id, devices.company_id AS companyId, code, name, status, created_at AS createdAt,
  registered_at AS registeredAt, last_sync_at AS lastSyncAt, last_user_id AS lastUserId,
  users.display_name AS lastUserName, install_id_hash AS installIdHash,
  EXISTS (SELECT 1 FROM sessions WHERE device_id = devices.id AND can_hand_over) AS canHandOver`;
const USER_JOIN = 'LEFT JOIN users ON users.id = last_user_id';
const SEARCHED_LIST: SearchedList = {
  table: 'devices',
  fields: [defineOwnTextField('devices'), defineNameField('devices', 'last_user_id', 'users')],
};

function toDevice(row: DeviceRow): StoredDevice {
  return { ...row, canHandOver: Boolean(row.canHandOver) };
}

export function findDevice(
  database: Database,
  companyId: string,
  id: string,
): StoredDevice | undefined {
  const row = database.getRow<DeviceRow>(
    `SELECT ${DEVICE_COLUMNS} FROM devices ${USER_JOIN} WHERE devices.company_id = @companyId AND devices.id = @id`,
    { companyId, id },
  );
  return row && toDevice(row);
}

/** Not scoped by company: the code is how a device's company is found. */
export function findDeviceByCode(database: Database, code: string): StoredDevice | undefined {
  const row = database.getRow<DeviceRow>(
    `SELECT ${DEVICE_COLUMNS} FROM devices ${USER_JOIN} WHERE code = @code`,
    { code },
  );
  return row && toDevice(row);
}

export function selectDevicesPage(
  database: Database,
  companyId: string,
  query: DevicesQuery,
): Page<StoredDevice> {
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...query,
    companyId,
  });
  return selectPage(
    database,
    query,
    {
      columns: DEVICE_COLUMNS,
      from: `devices ${buildIndexClause(candidates)} ${USER_JOIN}`,
      where: [
        'devices.company_id = @companyId',
        candidates && `devices.rowid IN ${CANDIDATE_ROW_IDS}`,
        query.status && 'status = @status',
        condition,
      ],
      parameters,
      sortColumn: 'created_at',
      idColumn: 'devices.id',
      defaultOrder: 'desc',
    },
    toDevice,
  );
}

export function saveDevice(database: Database, device: StoredDevice): void {
  database.run(
    `INSERT INTO devices (id, company_id, code, install_id_hash, name, status, created_at,
       registered_at, search_text)
     VALUES (@id, @companyId, @code, @installIdHash, @name, @status, @createdAt,
       @registeredAt, @searchText)
     ON CONFLICT (id) DO UPDATE SET
       install_id_hash = @installIdHash, name = @name, status = @status,
       registered_at = @registeredAt, search_text = @searchText`,
    { ...device, searchText: buildSearchText(device.name, device.code) },
  );
}

export function saveDeviceSync(
  database: Database,
  sync: { deviceId: string; userId: string; at: string },
): void {
  database.run(
    'UPDATE devices SET last_sync_at = @at, last_user_id = @userId WHERE id = @deviceId',
    sync,
  );
}

export function insertJoinCode(database: Database, companyId: string, joinCode: JoinCode): void {
  database.run(
    'INSERT INTO join_codes (code, company_id, expires_at) VALUES (@joinCode, @companyId, @expiresAt)',
    { ...joinCode, companyId },
  );
}

export function deleteJoinCodes(database: Database, companyId: string): void {
  database.run('DELETE FROM join_codes WHERE company_id = @companyId', { companyId });
}

export function findValidJoinCodeBy(
  database: Database,
  column: 'code' | 'company_id',
  value: string,
  now: string,
): (JoinCode & { companyId: string }) | undefined {
  return database.getRow(
    `SELECT code AS joinCode, company_id AS companyId, expires_at AS expiresAt
     FROM join_codes WHERE ${column} = @value AND expires_at > @now`,
    { value, now },
  );
}
