/** A workbook stores the English name. A CSV export has the name in the program's language. */
const ERROR_VALUE_PATTERN = /^#(?:N\/[AD]|NV|Н\/Д|GETTING_DATA|[¡¿]?[\p{Lu}/0]{3,12}[!?])$/u;

/** True for the result of a failed formula, such as `#N/A` or `#REF!`. */
export function isErrorValue(text: string): boolean {
  return ERROR_VALUE_PATTERN.test(text);
}
