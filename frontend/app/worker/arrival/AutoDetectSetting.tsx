export function AutoDetectSetting(): null {
  return null;
}
