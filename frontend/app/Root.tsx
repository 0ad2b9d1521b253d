// The back office is web-only: see Root.web.tsx.
export { FieldApp as Root } from './FieldApp';
