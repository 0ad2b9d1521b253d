import { LANGUAGES, type Language } from '@crewstamp/core';
import i18next from 'i18next';
import { registerTranslation, type TranslationsType } from 'react-native-paper-dates';

function getPickerTranslations(language: Language): TranslationsType {
  const t = i18next.getFixedT(language);
  const title = t('datePicker.title');
  return {
    save: t('done'),
    close: t('close'),
    selectSingle: title,
    selectMultiple: title,
    selectRange: title,
    notAccordingToDateFormat: (pattern) => t('datePicker.wrongFormat', { pattern }),
    mustBeHigherThan: (date) => t('datePicker.tooEarly', { date }),
    mustBeLowerThan: (date) => t('datePicker.tooLate', { date }),
    mustBeBetween: (startDate, endDate) => t('datePicker.outOfRange', { startDate, endDate }),
    dateIsDisabled: t('datePicker.unavailable'),
    previous: t('datePicker.previousMonth'),
    next: t('datePicker.nextMonth'),
    typeInDate: t('datePicker.typeDate'),
    pickDateFromCalendar: t('datePicker.openCalendar'),
    hour: t('datePicker.hour'),
    minute: t('datePicker.minute'),
  };
}

/** Gives the pickers the app's texts. The library's own have errors in several languages. */
export function registerPickerTranslations(): void {
  for (const language of LANGUAGES) {
    registerTranslation(language, () => getPickerTranslations(language));
  }
}
