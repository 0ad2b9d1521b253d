export function sortLeadFirst<Member extends { isLead: boolean }>(
  members: readonly Member[],
): Member[] {
  return [...members].sort((left, right) => Number(right.isLead) - Number(left.isLead));
}
