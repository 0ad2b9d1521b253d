import { newPersonSchema, type Person } from '@crewstamp/core/office';
import * as z from 'zod/mini';
import { encodeChangedRows } from '../../../data/encodedRows';
import { PERSON_ENCODERS } from '../../../data/imports';
import { findPersonBy, listActiveAdministrators } from '../../../data/company/people';
import { buildPerson, getRevocation } from '../../company/people';
import { hasRoleChanged } from '../../pay/roleHistory';
import { parseBoolean, parseLanguage, parseRole } from '../values/choices';
import { joinParts } from '../values/text';
import { listChangedIds, parseCell, type Importer, type ImporterContext } from './importer';

const personRowSchema = z.partial(z.omit(newPersonSchema, { password: true }), { role: true });

function isActiveAdministrator({ role, active }: Person): boolean {
  return role === 'Admin' && active;
}

export function createPeopleImporter({
  database,
  caller,
  language,
}: ImporterContext): Importer<z.infer<typeof personRowSchema>, Person> {
  const { companyId } = caller;
  return {
    requiredColumns: [['displayName', 'firstName', 'lastName'], ['email']],
    parsers: {
      displayName: (values) =>
        values.displayName ?? joinParts([values.firstName, values.lastName], ' '),
      role: (values) => parseCell(values, 'role', parseRole),
      language: (values) => parseCell(values, 'language', parseLanguage),
      active: (values) => parseCell(values, 'active', parseBoolean),
    },
    schema: personRowSchema,
    naturalKey: {
      field: 'email',
      isUnique: true,
      getValue: ({ email }) => email,
      listMatches(email) {
        const person = findPersonBy(database, companyId, 'email', email);
        return person ? [person] : [];
      },
    },
    findByExternalRef: (externalRef) =>
      findPersonBy(database, companyId, 'external_ref', externalRef),
    buildRecord: (before, input) =>
      buildPerson(database, caller, before, {
        ...input,
        role: input.role ?? before?.role ?? 'Worker',
        language: input.language ?? before?.language ?? language,
      }),
    describeRecord: ({ displayName, email, phone, firm }) => ({
      name: displayName,
      details: [email, phone, firm].filter((detail) => detail !== null),
    }),
    checkChanges(changes) {
      const changedIds = new Set(changes.map(({ after }) => after.id));
      const hasAdministrator =
        changes.some(({ after }) => isActiveAdministrator(after)) ||
        listActiveAdministrators(database, companyId).some(({ id }) => !changedIds.has(id));
      const lastRemoval = changes.findLast(({ before }) => before && isActiveAdministrator(before));
      if (hasAdministrator || !lastRemoval) return [];
      return [{ code: 'LastAdministrator', row: lastRemoval.rowNumber }];
    },
    encodeChanges: (changes) => ({
      ...encodeChangedRows(database, changes, PERSON_ENCODERS),
      renamedUserIds: listChangedIds(changes, 'displayName'),
      roleChanges: changes.flatMap(({ before, after }) =>
        before && hasRoleChanged(before, after)
          ? [{ userId: after.id, before: { role: before.role, firm: before.firm } }]
          : [],
      ),
      revocations: changes.flatMap(({ before, after }) => {
        const revocation = before && getRevocation(before, after);
        return revocation ? [{ userId: after.id, revocation }] : [];
      }),
    }),
  };
}
