import { useState } from 'react'

// The ticks on the page. A horse that the user has not touched follows its stored sharedWithTeam.
export function useSharingSelection (entries) {
  const [choicesByHorseId, setChoicesByHorseId] = useState({})

  const isSelected = (horse) => choicesByHorseId[horse.id] ?? horse.sharedWithTeam

  function setSelected (horses, isShared) {
    const newChoices = Object.fromEntries(horses.map((horse) => [horse.id, isShared]))
    setChoicesByHorseId((choices) => ({ ...choices, ...newChoices }))
  }

  const changes = entries
    .filter(({ horse }) => isSelected(horse) !== horse.sharedWithTeam)
    .map(({ horse }) => ({ horse, isShared: isSelected(horse) }))

  return { isSelected, setSelected, changes }
}
