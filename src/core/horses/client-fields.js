// Teammates cannot read clients, so each horse carries a copy of its client's name and yard.
export function getClientFields (client) {
  return { clientName: client.name, yardName: client.location }
}
