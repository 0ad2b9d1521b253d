import { IMPORT_FIELDS, type ImportField, type ImportResource } from '@crewstamp/core/office';
import { IMPORT_LANGUAGES, listHeaderSpellings } from './headerSpellings';
import { normalizeLabel } from './values/text';

/** The header must be among this many first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 25;
const MAX_HEADER_LENGTH = 100;

interface HeaderMatch {
  field: ImportField;
  /** Of two columns for one field, the lower rank wins. */
  rank: number;
}

type HeaderMatcher = (header: string) => HeaderMatch | undefined;

function createHeaderMatcher(resource: ImportResource): HeaderMatcher {
  const matchesByLabel = new Map<string, HeaderMatch>();
  for (const field of IMPORT_FIELDS[resource]) {
    for (const language of IMPORT_LANGUAGES) {
      const labels = [field, ...listHeaderSpellings(language, resource, field)].map(normalizeLabel);
      for (const [rank, label] of labels.entries()) {
        if (!matchesByLabel.has(label)) matchesByLabel.set(label, { field, rank });
      }
    }
  }
  return (header) => {
    if (header.length > MAX_HEADER_LENGTH) return undefined;
    // A remark in brackets does not count, as in "Phone (optional)".
    return matchesByLabel.get(normalizeLabel(header.replace(/[([].*[)\]]/, '')));
  };
}

/** Finds the header below any title rows. Its `matchCount` is 0 when no row has known headers. */
export function findHeaderRow(
  resource: ImportResource,
  rows: readonly { cells: string[] }[],
): { index: number; matchCount: number } {
  const matchHeader = createHeaderMatcher(resource);
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, index) => {
    const texts = cells.filter(Boolean);
    return { index, width: texts.length, matchCount: texts.filter(matchHeader).length };
  });
  const tableWidth = Math.max(...candidates.map(({ width }) => width));
  const isWide = ({ width }: { width: number }): boolean => width > tableWidth / 2;
  // A single match can be a title ("Site") or a value ("Worker") in a table with unknown headers.
  const [bestCandidate] = candidates
    .filter((row) => row.matchCount > 1 || (row.matchCount === 1 && row.width <= 2 && isWide(row)))
    .sort((left, right) => right.matchCount - left.matchCount);
  return bestCandidate ?? candidates.find(isWide) ?? { index: 0, matchCount: 0 };
}

/** Returns the field of each header, or null for a column that is not imported. */
export function guessFields(
  resource: ImportResource,
  headers: readonly string[],
): (ImportField | null)[] {
  const matches = headers.map(createHeaderMatcher(resource));
  const fields = matches.map((match) => {
    const isOutranked = matches.some(
      (other) => match && other?.field === match.field && other.rank < match.rank,
    );
    return match && !isOutranked ? match.field : null;
  });

  // Beside a single part of the name, "Name" is the other part: "Vorname, Name", "Nombre, Apellidos".
  const hasFirstName = fields.includes('firstName');
  if (hasFirstName === fields.includes('lastName')) return fields;
  const otherPart = hasFirstName ? 'lastName' : 'firstName';
  return fields.map((field, index) =>
    /^(name|nombre|nome)$/.test(normalizeLabel(headers[index] ?? '')) ? otherPart : field,
  );
}
