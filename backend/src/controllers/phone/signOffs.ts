import {
  photoParamsSchema,
  signOffReplySchema,
  signOffSubmissionSchema,
  uploadedPhotoSchema,
} from '@crewstamp/core';
import { submitSignOff, uploadSignOffPhoto } from '../../services/workOrders/signOffs';
import { JPEG_BODY } from '../files';
import { defineRoute, type Route } from '../route';

export const signOffRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sign-offs',
    summary: 'Complete a work order with a checklist, notes, photos and a signature',
    access: 'upload',
    body: signOffSubmissionSchema,
    reply: signOffReplySchema,
    handle: ({ context, caller, body }) => submitSignOff(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/sign-offs/:id/photos/:photoId',
    summary: 'Upload a before or after photo',
    access: 'upload',
    params: photoParamsSchema,
    ...JPEG_BODY,
    reply: uploadedPhotoSchema,
    handle: ({ context, caller, params, body }) =>
      uploadSignOffPhoto(context, caller, params, body),
  }),
];
