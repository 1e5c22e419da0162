/** A copy of the set that has this member if the set lacks it, and lacks it otherwise. */
export function toggled<Member>(
	members: ReadonlySet<Member> | undefined,
	member: Member,
): ReadonlySet<Member> {
	const copy = new Set(members);
	if (!copy.delete(member)) copy.add(member);
	return copy;
}
