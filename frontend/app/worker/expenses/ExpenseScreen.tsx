export function ExpenseScreen(): null {
  return null;
}
