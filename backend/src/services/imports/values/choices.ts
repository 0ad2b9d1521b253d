import { LANGUAGES, type Language, type Role, type WorkOrderStatus } from '@crewstamp/core';
import type { ImportErrorCode } from '@crewstamp/core/office';
import { ImportError } from '../errors';
import { IMPORT_LANGUAGES } from '../headerSpellings';
import { normalizeLabel } from './text';

/** Each entry of `spellings` is a value and its spellings, separated by `|`. */
function createChoiceParser<Value>(
  errorCode: ImportErrorCode,
  spellings: [Value, string][],
): (text: string) => Value {
  const valuesByLabel = new Map(
    spellings.flatMap(([value, labels]) =>
      labels.split('|').map((label) => [normalizeLabel(label), value] as const),
    ),
  );
  return (text) => {
    const value = valuesByLabel.get(normalizeLabel(text));
    if (value === undefined) throw new ImportError(errorCode);
    return value;
  };
}

export const parseRole = createChoiceParser<Role>('UnknownRole', [
  ['Worker', 'worker|employee|staff|trabajador|trabajadora|empleado|empleada|operario'],
  ['Worker', 'trabalhador|trabalhadora|funcionário|funcionária|colaborador|colaboradora'],
  ['Worker', 'Mitarbeiter|Mitarbeiterin|Arbeiter|Arbeiterin|Angestellter|Angestellte'],
  ['Worker', 'працівник|працівниця|співробітник|співробітниця|робітник|робітниця'],
  ['Subcontractor', 'subcontractor|contractor|subcontratista|autónomo|terceirizado|terceirizada'],
  ['Subcontractor', 'subcontratado|subcontratada|Subunternehmer|Subunternehmerin|Nachunternehmer'],
  ['Subcontractor', 'субпідрядник|субпідрядниця|підрядник|підрядниця'],
  ['Admin', 'admin|administrator|administrador|administradora|Administratorin'],
  ['Admin', 'адмін|адміністратор|адміністраторка'],
]);

export const parseBoolean = createChoiceParser('UnknownBoolean', [
  [true, 'true|yes|y|1|x|active|sí|s|verdadero|activo|activa|sim|verdadeiro|ativo|ativa'],
  [true, 'ja|j|wahr|aktiv|так|істина|активний|активна'],
  [false, 'false|no|n|0|inactive|deactivated|falso|inactivo|inactiva|não|inativo|inativa'],
  [false, 'nein|falsch|inaktiv|deaktiviert|ні|хибність|неактивний|неактивна|деактивовано'],
]);

export const parseWorkOrderStatus = createChoiceParser<WorkOrderStatus>('UnknownStatus', [
  ['Assigned', 'assigned|open|scheduled|planned|asignada|asignado|atribuída|atribuído|agendada'],
  ['Assigned', 'zugewiesen|offen|geplant|призначено|відкрито|заплановано'],
  ['InProgress', 'in progress|started|en curso|em andamento|in Arbeit|in Bearbeitung'],
  ['InProgress', 'у роботі|в роботі|виконується|розпочато'],
  ['Completed', 'completed|complete|done|completada|completado|concluída|concluído'],
  ['Completed', 'erledigt|abgeschlossen|виконано|завершено|закрито'],
  ['Cancelled', 'cancelled|canceled|cancelada|cancelado|storniert|abgesagt|скасовано'],
]);

function listLanguageNames(language: Language): string {
  const { language: subtag } = new Intl.Locale(language);
  const names = [language, ...IMPORT_LANGUAGES].flatMap((locale) => {
    const displayNames = new Intl.DisplayNames(locale, { type: 'language' });
    return [displayNames.of(language), displayNames.of(subtag)];
  });
  return [subtag, ...names].join('|');
}

const parseLanguageName = createChoiceParser<Language>(
  'UnknownLanguage',
  LANGUAGES.map((language) => [language, listLanguageNames(language)]),
);

/** Accepts a name (`Deutsch`, `German`) or a tag with any region (`de`, `de-AT`). */
export function parseLanguage(text: string): Language {
  return parseLanguageName(text.replace(/^([a-z]{2})[-_]\w{2,3}$/i, '$1'));
}
