import { CURRENCY_CODES, RECEIPT_CATEGORIES, normalizeForSearch } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateTimeFields';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Row } from '../../../components/layouts/Row';
import { ListRow } from '../../../components/lists/ListRow';
import { SPACING } from '../../../constants/theme';
import { useRecentSuppliers } from '../../../hooks/worker/expenses';
import type { ExpenseEditor } from '../../../hooks/worker/useExpenseEditor';
import { CATEGORY_ICONS } from './categoryIcons';

const MAX_SUGGESTION_COUNT = 3;
const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

/** Recent suppliers that match the typed text. Choosing one also sets its last category. */
function SupplierSuggestions({ editor }: { editor: ExpenseEditor }): ReactElement | null {
  const typedText = editor.fields.supplier;
  const matches = useRecentSuppliers().filter(
    ({ supplier }) =>
      supplier !== typedText &&
      normalizeForSearch(supplier).includes(normalizeForSearch(typedText)),
  );
  if (matches.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
        <ListRow
          key={match.supplier}

          icon="history"
          label={match.supplier}
          onPress={() => editor.changeFields(match)}
        />
      ))}
    </View>
  );
}

export function PurchaseFields({ editor }: { editor: ExpenseEditor }): ReactElement {
  const { t } = useTranslation('expenses');
  const { fields, errors, changeFields } = editor;

  return (
    <Fieldset legend={t('sections.purchase')}>
      <Row style={styles.money}>
        <View style={styles.amount}>
          <TextField
            label={t('fields.amount')}
            inputMode="decimal"
            returnKeyType="done"
            value={fields.amountText}
            error={errors.amountMinor}
            onChange={(amountText) => changeFields({ amountText })}
          />
        </View>
        <View style={styles.currency}>
          <PickerField
            label={t('fields.currency')}
            options={CURRENCY_OPTIONS}
            value={fields.currency}
            error={errors.currency}
            onChange={(currency) => changeFields({ currency })}
          />
        </View>
      </Row>
      <FieldColumns>
        <View>
          <TextField
            label={t('fields.supplier')}
            autoCapitalize="words"
            autoCorrect={false}
            value={fields.supplier}
            error={errors.supplier}
            onChange={(supplier) => changeFields({ supplier })}
          />
          <SupplierSuggestions editor={editor} />
        </View>
        <DateField
          {...editor.dateRange}
          label={t('fields.date')}
          value={fields.date}
          error={errors.date}
          onChange={(date) => changeFields({ date })}
        />
      </FieldColumns>
      <ChoiceChips
        isAlwaysFilled
        label={t('fields.category')}
        options={RECEIPT_CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={fields.category}
        onChange={(category) => changeFields({ category })}
      />
    </Fieldset>
  );
}

const styles = StyleSheet.create({
  money: { alignItems: 'flex-start', rowGap: SPACING.lg },
  amount: { flexGrow: 3, flexShrink: 1, flexBasis: 120 },
  currency: { flexGrow: 1, minWidth: 112 },
  suggestions: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
