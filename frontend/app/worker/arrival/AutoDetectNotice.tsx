export function AutoDetectNotice(): null {
  return null;
}
