import type * as I18nModule from '../../frontend/services/i18n';

test('Polish plurals are right on an engine without Intl.PluralRules, such as Hermes', async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { applyLanguage, i18n } = jest.requireActual<typeof I18nModule>(
    '../../frontend/services/i18n',
  );
  await applyLanguage('pl');

  expect([1, 2, 5].map((count) => i18n.t('retention', { ns: 'settings', count }))).toEqual([
    expect.stringMatching(/1\srok\b/),
    expect.stringMatching(/2\slata\b/),
    expect.stringMatching(/5\slat\b/),
  ]);
});
