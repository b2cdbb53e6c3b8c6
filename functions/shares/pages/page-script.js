// The share page's only script, which runs in the reader's browser. The page reads fully without it: the script
// reveals the controls that need it. A checked file is hashed in the browser and never uploaded.

export const PAGE_SCRIPT = `
const checkSection = document.querySelector('.check')
const resultElement = checkSection.querySelector('.result')
const printButton = document.querySelector('.print')

function createElement (tagName, properties) {
  return Object.assign(document.createElement(tagName), properties)
}

function showResult (className, heading, ...details) {
  resultElement.className = 'result ' + className
  resultElement.replaceChildren(createElement('b', { textContent: heading }), ...details)
}

async function hashFile (file) {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer())
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
}

async function fetchFileIndex () {
  const response = await fetch(checkSection.dataset.indexUrl)
  if (!response.ok) throw new Error('File index request failed: status=' + response.status)
  return response.json()
}

// An item on this page is reached without loading another.
function createItemLink ({ url, title }) {
  const { hash } = new URL(url, location.href)
  return createElement('a', { href: document.getElementById(hash.slice(1)) ? hash : url, textContent: title })
}

async function checkFile (file) {
  showResult('', 'Checking ' + file.name + '…')
  const [sha256, fileIndex] = await Promise.all([hashFile(file), fetchFileIndex()])
  const links = fileIndex.filter((entry) => entry.sha256 === sha256).map(createItemLink)
  const hashElement = createElement('code', { textContent: sha256 })
  if (links.length > 0) return showResult('match', file.name + ' is an exact match for:', ...links, hashElement)
  const advice = 'Messaging apps shrink photos and videos, which changes them. Check the original file.'
  showResult('mismatch', file.name + ' matches nothing here.', advice, hashElement)
}

checkSection.querySelector('input').addEventListener('change', ({ target }) => {
  const [file] = target.files
  if (!file) return
  checkFile(file).catch(() => showResult('mismatch', 'The file couldn’t be checked.', 'Reload the page and try again.'))
  target.value = ''
})

for (const group of document.querySelectorAll('.speeds')) {
  const video = group.previousElementSibling
  for (const button of group.children) {
    button.addEventListener('click', () => { video.defaultPlaybackRate = video.playbackRate = Number(button.value) })
    video.addEventListener('ratechange', () => {
      button.setAttribute('aria-pressed', Number(button.value) === video.playbackRate)
    })
  }
}

function expandPage () {
  for (const details of document.querySelectorAll('details')) details.open = true
  for (const image of document.images) image.loading = 'eager'
}

// A lazy image that has not loaded would print as a blank.
async function printPage () {
  printButton.textContent = 'Loading pictures…'
  expandPage()
  await Promise.allSettled(Array.from(document.images, (image) => image.decode()))
  printButton.textContent = 'Print'
  print()
}

printButton?.addEventListener('click', printPage)
addEventListener('beforeprint', expandPage)
for (const element of document.querySelectorAll('[hidden]')) element.hidden = false
if (printButton && location.hash === '#print') {
  history.replaceState(null, '', location.search)
  addEventListener('load', printPage)
}
`
