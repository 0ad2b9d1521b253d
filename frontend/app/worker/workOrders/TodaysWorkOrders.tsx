export function TodaysWorkOrders(): null {
  return null;
}
