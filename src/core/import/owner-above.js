// A spreadsheet with merged cells names an owner only on their first horse's row. A row whose owner was left out by
// mistake looks the same, so the farrier is asked.

function hasOnlyHorses ({ reference, client, horses }) {
  return horses.length > 0 && reference === null && !client.name && !client.phone && !client.email
}

// Returns entries with each such row given to the owner directly above, and the first such row as question, or null.
export function fillOwnersFromAbove (entries) {
  const filledEntries = []
  let question = null
  for (const entry of entries) {
    const previous = filledEntries.at(-1)
    if (!hasOnlyHorses(entry) || previous?.rowNumber !== entry.rowNumber - 1 || !previous.client.name) {
      filledEntries.push(entry)
      continue
    }
    question ??= { rowNumber: entry.rowNumber, horseName: entry.horses[0].name, clientName: previous.client.name }
    const client = { ...previous.client, notes: entry.client.notes }
    filledEntries.push({ ...entry, reference: previous.reference, client })
  }
  return { entries: filledEntries, question }
}
