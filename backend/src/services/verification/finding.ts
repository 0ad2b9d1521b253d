export interface Finding {
  code:
    | 'CheckFailed'
    | 'DatabaseCorrupt'
    | 'ForeignKeyViolated'
    | 'PunchAltered'
    | 'PunchMissing'
    | 'ChainHeadInvalid'
    | 'EntryMismatch'
    | 'PhotoMissing'
    | 'PhotoAltered';
  message: string;
  companyId?: string;
  /** The id of the punch or entry, or the SHA-256 of the photo. */
  recordId?: string;
}
