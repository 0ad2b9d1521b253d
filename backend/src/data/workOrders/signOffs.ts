import type { OfficeSignOff } from '@crewstamp/core/office';
import type { Database } from '../database';

type JsonColumn = 'checklist' | 'signature' | 'photos' | 'missingPhotoIds';
type SignOffRow = Omit<OfficeSignOff, JsonColumn | 'handedOver'> &
  Record<JsonColumn, string> & { handedOver: number };

const FROM_PHOTOS = 'FROM sign_off_photos WHERE sign_off_id = sign_offs.id';
const SELECT_SIGN_OFFS = `
  SELECT sign_offs.id, work_order_id AS workOrderId, user_id AS userId, display_name AS userName, at,
    received_at AS receivedAt, handed_over AS handedOver, checklist, notes,
    customer_name AS customerName, signature,
    (SELECT json_group_array(json_object('id', id, 'stage', stage) ORDER BY position)
     ${FROM_PHOTOS}) AS photos,
    (SELECT json_group_array(id ORDER BY position) ${FROM_PHOTOS} AND sha256 IS NULL) AS missingPhotoIds
  FROM sign_offs CROSS JOIN users ON users.id = user_id`;

function toSignOff(row: SignOffRow): OfficeSignOff {
  return {
    ...row,
    checklist: JSON.parse(row.checklist),
    signature: JSON.parse(row.signature),
    photos: JSON.parse(row.photos),
    missingPhotoIds: JSON.parse(row.missingPhotoIds),
    handedOver: Boolean(row.handedOver),
  };
}

/** Not scoped, because phones choose the ids and a collision must be seen. Callers check the owner. */
export function findSignOff(database: Database, id: string): OfficeSignOff | undefined {
  const row = database.getRow<SignOffRow>(`${SELECT_SIGN_OFFS} WHERE sign_offs.id = @id`, { id });
  return row && toSignOff(row);
}

export function listJobSignOffs(
  database: Database,
  companyId: string,
  jobId: string,
): OfficeSignOff[] {
  return database
    .getRows<SignOffRow>(
      `${SELECT_SIGN_OFFS}
       WHERE work_order_id IN (SELECT id FROM work_orders WHERE job_id = @jobId)
         AND sign_offs.company_id = @companyId
       ORDER BY at, sign_offs.id`,
      { companyId, jobId },
    )
    .map(toSignOff);
}

export function listSignOffsOfUser(database: Database, userId: string): OfficeSignOff[] {
  return database
    .getRows<SignOffRow>(`${SELECT_SIGN_OFFS} WHERE user_id = @userId ORDER BY at`, { userId })
    .map(toSignOff);
}

export function insertSignOff(
  database: Database,
  signOff: Omit<OfficeSignOff, 'userName' | 'missingPhotoIds'> & { companyId: string },
): void {
  database.run(
    `INSERT INTO sign_offs (id, company_id, user_id, work_order_id, at, received_at, handed_over,
       checklist, notes, customer_name, signature)
     VALUES (@id, @companyId, @userId, @workOrderId, @at, @receivedAt, @handedOver,
       @checklist, @notes, @customerName, @signature)`,
    {
      ...signOff,
      handedOver: Number(signOff.handedOver),
      checklist: JSON.stringify(signOff.checklist),
      signature: JSON.stringify(signOff.signature),
    },
  );
  database.run(
    `INSERT INTO sign_off_photos (sign_off_id, id, position, stage)
     SELECT @id, value ->> 'id', key, value ->> 'stage' FROM json_each(@photos)`,
    { id: signOff.id, photos: JSON.stringify(signOff.photos) },
  );
}
