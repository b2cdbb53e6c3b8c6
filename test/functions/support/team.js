// Builds teams through the real callables.

export async function joinTeam (backend, owner, user) {
  const { invitationId } = await backend.call('inviteMember', { email: user.email }, owner)
  await backend.call('acceptInvite', { invitationId }, user)
}

export async function createTeamOfTwo (backend) {
  const owner = await backend.createUser({ displayName: 'Sam Ward' })
  const member = await backend.createUser({ displayName: 'Alex Reid' })
  const { teamId } = await backend.call('createTeam', { name: 'Ward Farriery' }, owner)
  await joinTeam(backend, owner, member)
  return { owner, member, teamId }
}

export function shareHorse (backend, owner, horse, isShared = true) {
  return backend.call('setHorseSharing', { horseIds: [horse.id], isShared }, owner)
}
