import { createContext, useContext } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';

/** Cards and dialogs provide `surface`. */
export const BackgroundContext = createContext<'background' | 'surface'>('background');

/** Returns the colour behind the component. An inset label uses it to mask an outline. */
export function useBackgroundColor(): string {
  return useAppTheme().colors[useContext(BackgroundContext)];
}
