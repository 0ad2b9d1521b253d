export function ArrivalListener(): null {
  return null;
}
