/** In characters, for all items together. */
export const MAX_CHECKLIST_LENGTH = 2000;

export interface ChecklistItem {
  text: string;
  isDone: boolean;
}

/** Returns one open item for each line of `checklist` that is not blank. */
export function parseChecklist(checklist = ''): ChecklistItem[] {
  return checklist
    .split('\n')
    .map((line) => ({ text: line.trim(), isDone: false }))
    .filter(({ text }) => text !== '');
}

/** Keeps each text once, at its first index. It is done if any item with that text is. */
export function mergeChecklistItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  const doneTexts = new Set(items.filter(({ isDone }) => isDone).map(({ text }) => text));
  const texts = new Set(items.map(({ text }) => text));
  return [...texts].map((text) => ({ text, isDone: doneTexts.has(text) }));
}
