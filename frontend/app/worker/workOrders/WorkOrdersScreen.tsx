export function WorkOrdersScreen(): null {
  return null;
}
