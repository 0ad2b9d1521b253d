import {
  invitationSchema,
  personSchema,
  type Invitation,
  type Person,
  type PersonChange,
} from '@crewstamp/core/office';
import { createResourceHooks } from './createResourceHooks';
import type { OptionSource } from './recordOptions';
import { useDownload, useOfficeMutation, type Mutation } from './requests';

const PATH = 'people';

export const {
  useList: usePeople,
  useRecord: usePerson,
  useSave: useSavePerson,
} = createResourceHooks<Person, PersonChange>(PATH, personSchema);

export const PERSON_OPTIONS: OptionSource<Person> = {
  path: PATH,
  schema: personSchema,
  toOption: (person) => ({
    value: person.id,
    label: person.displayName,
    description: person.email ?? undefined,
  }),
};

export function useInvitePerson(id: string): Mutation<Invitation, { sendEmail: boolean }> {
  return useOfficeMutation(invitationSchema, (data) => ({
    method: 'POST',
    url: `${PATH}/${id}/invitation`,
    data,
  }));
}

export function useDownloadInvitationLetter(): Mutation<void, Person> {
  return useDownload(({ id, displayName }) => ({
    method: 'POST',
    url: `${PATH}/${id}/invitation-letter`,
    fileName: `${displayName}.pdf`,
  }));
}
