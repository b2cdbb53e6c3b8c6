import { fireEvent, render, screen } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { Button } from '#views/components/button.js'
import { MonthGrid } from '#views/components/month-grid.js'
import { TagInput } from '#views/components/tag-input.js'
import { ServicesContext } from '#views/contexts/services-context.js'

import { createMemoryServices } from '../../support/memory-services.js'
import { buildClient, buildHorse } from '../../support/record-builders.js'
import { fillField, press } from '../../support/render-app.js'
import { startSignedInStore } from '../../support/test-store.js'

function renderWithServices (element) {
  render(<ServicesContext value={createMemoryServices()}>{element}</ServicesContext>)
}

test('Button ignores a second press while onPress is pending', () => {
  const handlePress = jest.fn(() => new Promise(() => {}))
  render(<Button label='Save' onPress={handlePress} />)

  fireEvent.press(screen.getByRole('button'))
  fireEvent.press(screen.getByRole('button'))

  expect(handlePress).toHaveBeenCalledTimes(1)
})

describe('TagInput', () => {
  async function renderTagInput (props) {
    const records = { clients: [buildClient()], horses: [buildHorse({ tags: ['front', 'remedial'] })] }
    const { store } = await startSignedInStore({ records })
    render(<Provider store={store}><TagInput {...props} /></Provider>)
  }

  test('refuses a 31-character tag and keeps the text', async () => {
    await renderTagInput({ tags: [], onChange: jest.fn() })

    await press('Add tag')
    await fillField('Tag', 'a'.repeat(31))
    await press('Add')

    expect(screen.getByRole('alert')).toHaveTextContent('A tag can have up to 30 characters.')
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('a'.repeat(31))
  })

  test('adds a suggestion', async () => {
    const handleChange = jest.fn()
    await renderTagInput({ tags: ['front'], onChange: handleChange })

    await press('Add tag')
    await press('remedial')

    expect(handleChange).toHaveBeenCalledWith(['front', 'remedial'])
  })

  test('removes a tag', async () => {
    const handleChange = jest.fn()
    await renderTagInput({ tags: ['front', 'hind'], onChange: handleChange })

    await press('Remove tag front')

    expect(handleChange).toHaveBeenCalledWith(['hind'])
  })
})

describe('MonthGrid', () => {
  test('disables days after maxDate', () => {
    renderWithServices(<MonthGrid value={null} maxDate='2027-01-12' onChange={jest.fn()} />)

    expect(screen.getByRole('button', { name: '12 January 2027' })).toBeEnabled()
    expect(screen.getByRole('button', { name: '13 January 2027' })).toBeDisabled()
  })

  test('steps back from the 31st to a leap February', async () => {
    const handleChange = jest.fn()
    renderWithServices(<MonthGrid value='2024-03-31' onChange={handleChange} />)

    await press('Previous month')
    await press('29 February 2024')

    expect(handleChange).toHaveBeenCalledWith('2024-02-29')
  })
})
