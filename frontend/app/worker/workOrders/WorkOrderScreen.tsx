export function WorkOrderScreen(): null {
  return null;
}
