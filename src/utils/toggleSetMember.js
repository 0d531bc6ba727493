/** Returns a copy of set with member added or removed. A null set counts as empty. */
export function toggleSetMember(set, member) {
  const copy = new Set(set);
  if (copy.has(member)) {
    copy.delete(member);
  } else {
    copy.add(member);
  }
  return copy;
}
