import { companySchema, type Company, type CompanyChange } from '@crewstamp/core/office';
import { useOfficeMutation, type Mutation } from '../api/requests';

export function useSaveCompany(): Mutation<Company, CompanyChange> {
  return useOfficeMutation(companySchema, (data) => ({ method: 'PATCH', url: 'company', data }));
}
