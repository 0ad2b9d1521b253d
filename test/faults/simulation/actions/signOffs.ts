import { MAX_PHOTOS_PER_STAGE, PHOTO_STAGES } from '@crewstamp/core';
import {
  createSignOffDraft,
  selectSignOffDrafts,
} from '../../../../frontend/services/signOffs/drafts';
import { addSignOffPhoto } from '../../../../frontend/services/signOffs/photos';
import { submitSignOff } from '../../../../frontend/services/signOffs/submission';
import type { LocalSignOff } from '../../../../frontend/services/store/records';
import { selectWorkOrders } from '../../../../frontend/services/workOrders/workOrders';
import { defineUserAction, type Operation } from '../operation';
import { getRecords, type Phone } from '../phone';
import { createPhotoUri, hashLocalPhotos } from '../photos';

function findDraft(phone: Phone): LocalSignOff | undefined {
  return selectSignOffDrafts(getRecords(phone))[0];
}

export const signOffActions: Operation[] = [
  defineUserAction({
    name: 'photograph the job',
    weight: 5,
    isEnabled: (phone) =>
      selectWorkOrders(getRecords(phone)).length > 0 &&
      (findDraft(phone)?.photos.length ?? 0) < MAX_PHOTOS_PER_STAGE,
    async run(phone, world) {
      const { app } = phone;
      const draft =
        findDraft(phone) ?? createSignOffDraft(app, selectWorkOrders(getRecords(phone))[0]!);
      await addSignOffPhoto(app, draft, world.random.pickItem(PHOTO_STAGES), createPhotoUri(world));
    },
  }),
  defineUserAction({
    name: 'sign the job off',
    weight: 12,
    isEnabled: (phone) => findDraft(phone) !== undefined,
    async run(phone, { ledger, random }) {
      const { app } = phone;
      const { userId } = getRecords(phone);
      const draft = findDraft(phone)!;
      const customerName = random.getBytes(8).toString('hex');
      const photoHashes = hashLocalPhotos(phone, draft.photos);
      await submitSignOff(app, { ...draft, fields: { ...draft.fields, customerName } });
      if (!app.isKilled) ledger.signOffs.push({ userId, customerName, photoHashes });
    },
  }),
];
