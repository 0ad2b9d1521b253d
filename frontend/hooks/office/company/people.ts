import {
  invitationSchema,
  personSchema,
  type Invitation,
  type Person,
  type PersonChange,
} from '@crewstamp/core/office';
import { useMutation } from '@tanstack/react-query';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { createResourceHooks } from '../api/createResourceHooks';
import type { OptionSource } from '../api/recordOptions';
import { useDownload, useOfficeMutation, type Mutation } from '../api/requests';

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

/** Resolves to the people whose e-mail could not be sent. */
export function useEmailInvitations(): Mutation<Person[], readonly Person[]> {
  const api = useOfficeApi();
  return useMutation({
    mutationFn: async (people) => {
      const failedPeople: Person[] = [];
      for (const person of people) {
        const { emailSent } = await api.requestJson(invitationSchema, {
          method: 'POST',
          url: `${PATH}/${person.id}/invitation`,
          data: { sendEmail: true },
        });
        if (!emailSent) failedPeople.push(person);
      }
      return failedPeople;
    },
  });
}

export function useDownloadInvitationLetter(): Mutation<void, Person> {
  return useDownload(({ id, displayName }) => ({
    method: 'POST',
    url: `${PATH}/${id}/invitation-letter`,
    fileName: `${displayName}.pdf`,
  }));
}
