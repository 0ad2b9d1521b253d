import { officeClientSchema, type ClientChange, type OfficeClient } from '@crewstamp/core/office';
import { createResourceHooks } from '../api/createResourceHooks';
import type { OptionSource } from '../api/recordOptions';

const PATH = 'clients';

export const {
  useList: useClients,
  useRecord: useClient,
  useSave: useSaveClient,
} = createResourceHooks<OfficeClient, ClientChange>(PATH, officeClientSchema);

export const CLIENT_OPTIONS: OptionSource<OfficeClient> = {
  path: PATH,
  schema: officeClientSchema,
  toOption: (client) => ({ value: client.id, label: client.name }),
};
