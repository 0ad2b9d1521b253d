import { idParamsSchema } from '@crewstamp/core';
import {
  deviceApprovalSchema,
  deviceChangeSchema,
  deviceSchema,
  devicesQuerySchema,
  joinCodeSchema,
  newDeviceSchema,
} from '@crewstamp/core/office';
import * as z from 'zod/mini';
import {
  approveDevices,
  getDevice,
  listDevices,
  registerDevice,
  stopHandover,
  updateDevice,
} from '../../../services/company/devices';
import { createJoinCode, findJoinCode } from '../../../services/company/joinCodes';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const deviceRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'devices',
    itemName: 'a device',
    itemSchema: deviceSchema,
    get: getDevice,
    list: { query: devicesQuerySchema, run: listDevices },
    create: { body: newDeviceSchema, run: registerDevice },
    update: { body: deviceChangeSchema, run: updateDevice },
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/devices/approve`,
    summary: 'Approve many devices, all or none',
    access: 'office',
    body: deviceApprovalSchema,
    handle: ({ context, caller, body }) => approveDevices(context, caller, body.ids),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/devices/:id/stop-handover`,
    summary: "End a device's hand-over tokens",
    access: 'office',
    params: idParamsSchema,
    reply: deviceSchema,
    handle: ({ context, caller, params }) => stopHandover(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/join-code`,
    summary: "Get the company's join code, or null when it has no valid one",
    access: 'office',
    revealsSecret: true,
    reply: z.nullable(joinCodeSchema),
    handle: ({ context, caller }) => findJoinCode(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/join-code`,
    summary: 'Create a join code that is valid for 7 days and replaces the previous one',
    access: 'office',
    reply: joinCodeSchema,
    status: 201,
    handle: ({ context, caller }) => createJoinCode(context, caller),
  }),
];
