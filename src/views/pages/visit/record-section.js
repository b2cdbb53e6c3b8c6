import CalendarDays from 'lucide-react-native/icons/calendar-days'
import History from 'lucide-react-native/icons/history'
import Rows3 from 'lucide-react-native/icons/rows-3'
import Share from 'lucide-react-native/icons/share'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { deleteVisit, restoreVisit } from '#core/visits/commands.js'
import { formatCalendarDate, getCalendarDate, getVisitDate } from '#shared/local-time.js'
import { ListRow } from '#views/components/list-row.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { MonthGrid } from '#views/components/month-grid.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { useConfirmLeave } from '#views/hooks/use-confirm-leave.js'
import { useToast } from '#views/hooks/use-toast.js'
import { buildPath, PATHS } from '#views/paths.js'

// The visit as a record: its author, date, edit history, sharing and deletion.
export function RecordSection ({ visit, horse, sharePath }) {
  const navigate = useNavigate()
  const confirmLeave = useConfirmLeave()
  const isOwnVisit = useIsOwnRecord(visit)
  const getLinkProps = (path) => ({ hasChevron: true, onPress: () => navigate(path) })

  // This closes the visit when it was opened from the horse.
  async function openHorse () {
    if (await confirmLeave()) navigate(buildPath(PATHS.horse, { horseId: horse.id }))
  }

  return (
    <>
      <SectionLabel isAboveRows label='Record' detail={visit.authorName && `By ${visit.authorName}`} />
      {isOwnVisit && <WorkDateRow visit={visit} />}
      <ListRow icon={History} title='Edit history' {...getLinkProps(buildVisitPath(visit, PATHS.visitHistory))} />
      {sharePath && <ListRow icon={Share} title='Share this visit' {...getLinkProps(sharePath)} />}
      <ListRow
        icon={Rows3}
        title={`All of ${horse.name}’s visits`}
        hasDivider={isOwnVisit}
        hasChevron
        onPress={openHorse}
      />
      {isOwnVisit && <DeleteRow visit={visit} />}
    </>
  )
}

function WorkDateRow ({ visit }) {
  const saveChanges = useEditVisit(visit)
  const [isOpen, setIsOpen] = useState(false)
  const startDate = getCalendarDate(visit.startedAt, visit.utcOffsetMinutes)
  const workDate = getVisitDate(visit)

  function chooseDate (date) {
    setIsOpen(false)
    saveChanges({ workPerformedOn: date === startDate ? null : date })
  }

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title='Date of work'
        detail={formatCalendarDate(workDate)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title='Date of work'>
        <Text variant='detail' color='textSecondary'>
          Writing up late? Choose the day you did the work. The record also keeps when you wrote it.
        </Text>
        <MonthGrid value={workDate} maxDate={startDate} onChange={chooseDate} />
      </Sheet>
    </>
  )
}

function DeleteRow ({ visit }) {
  const navigate = useNavigate()
  const confirm = useConfirm()
  const runCommand = useCommand()
  const showToast = useToast()

  async function confirmDeletion () {
    const isConfirmed = await confirm({
      title: 'Delete this visit?',
      message: 'Its photos and notes go with it, and it leaves any link you’ve shared. You can restore it from ' +
        'Recently deleted for 30 days.',
      confirmLabel: 'Delete visit',
      isDestructive: true
    })
    if (!isConfirmed) return
    navigate(-1)
    const { isDone } = await runCommand(deleteVisit(visit))
    if (!isDone) return
    showToast({ message: 'Visit deleted', actionLabel: 'Undo', onAction: () => runCommand(restoreVisit(visit)) })
  }

  return <ListRow icon={Trash2} title='Delete visit' color='error' hasDivider={false} onPress={confirmDeletion} />
}
