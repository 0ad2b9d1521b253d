export function ExpensesScreen(): null {
  return null;
}
