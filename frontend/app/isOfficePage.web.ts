export function isOfficePage(): boolean {
  return /^\/office(\/|$)/.test(window.location.pathname);
}
