export function ArrivalScreen(): null {
  return null;
}
