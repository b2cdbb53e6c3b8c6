// The panel beside the phone frame: developer controls, test logins and the latest email.

import { TEST_LOGINS } from '../test-logins.js'
import { createControls } from './controls.js'

const EMAIL_POLL_INTERVAL_MS = 1500

const form = document.getElementById('controls')
const getAppControls = () => document.getElementById('phone').contentWindow.preview.controls

function readInputValue (input) {
  if (input.type === 'checkbox') return input.checked
  return input.name === 'clockOffsetMs' ? Number(input.value) : input.value
}

function createTextElement (tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent })
}

async function showLatestEmail () {
  const message = (await (await fetch('/messages')).json()).at(-1)
  if (message) document.getElementById('email').textContent = `${message.to}: ${message.subject}`
}

for (const [name, value] of Object.entries(createControls().get())) {
  const input = form.elements[name]
  input[input.type === 'checkbox' ? 'checked' : 'value'] = value
}
form.addEventListener('change', ({ target }) => getAppControls().set({ [target.name]: readInputValue(target) }))
document.getElementById('interrupt').addEventListener('click', () => getAppControls().interrupt())

for (const { email, description } of Object.values(TEST_LOGINS)) {
  document.getElementById('logins').append(createTextElement('dt', email), createTextElement('dd', description))
}
setInterval(showLatestEmail, EMAIL_POLL_INTERVAL_MS)
