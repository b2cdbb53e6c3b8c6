import { changeVisitTags } from '#core/visits/commands.js'
import { SectionLabel } from '#views/components/section-label.js'
import { TagInput } from '#views/components/tag-input.js'
import { useCommand } from '#views/hooks/use-command.js'

export function TagsSection ({ visit }) {
  const runCommand = useCommand()

  return (
    <>
      <SectionLabel label='Tags' />
      <TagInput tags={visit.tags} onChange={(tags) => runCommand(changeVisitTags(visit, tags))} />
    </>
  )
}
