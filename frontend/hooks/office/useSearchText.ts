import { useEffect, useEffectEvent, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the text of a search field, and passes it to `onSearch` when typing pauses. */
export function useSearchText(
  appliedText: string,
  onSearch: (text: string) => void,
): [string, (text: string) => void] {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const applyText = useEffectEvent((text: string) => {
    onSearch(text);
    setPendingText(null);
  });

  useEffect(() => {
    if (pendingText === null) return;
    const timeoutId = setTimeout(() => applyText(pendingText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  return [pendingText ?? appliedText, setPendingText];
}
