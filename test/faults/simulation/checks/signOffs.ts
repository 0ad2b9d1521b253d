import { readFileSync } from 'node:fs';
import { listSignOffsOfUser } from '@crewstamp/backend/data/workOrders/signOffs';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';
import { getStoredPhotoPath } from '@crewstamp/backend/services/photos';
import type { OfficeSignOff } from '@crewstamp/core/office';
import { compareCopies } from '../ledger';
import type { World } from '../world';

/** Each submitted sign-off must be on the server exactly once, with every byte of its photos. */
export function checkSignOffs({ server: { context }, ledger }: World): string[] {
  function hashPhotoFiles({ id: ownerId, photos, missingPhotoIds }: OfficeSignOff): string[] {
    return photos
      .filter(({ id }) => !missingPhotoIds.includes(id))
      .map(({ id }) => getStoredPhotoPath(context, { ownerType: 'SignOff', ownerId, photoId: id }))
      .map((filePath) => hashSha256(readFileSync(filePath)));
  }

  return ledger.signOffs.flatMap((expected) => {
    const copies = listSignOffsOfUser(context.database, expected.userId)
      .filter(({ customerName }) => customerName === expected.customerName)
      .map((signOff) => ({ ...expected, photoHashes: hashPhotoFiles(signOff) }));
    return compareCopies('A sign-off', copies, expected);
  });
}
