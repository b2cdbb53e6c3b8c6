// Writes build/screenshots/index.html, which shows every captured screen on one page.

import { readdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { html } from '#shared/html.js'

import { SCREENSHOT_DIRECTORY } from '../../../dev/paths.js'

const fileNames = (await readdir(path.join(SCREENSHOT_DIRECTORY, 'sheets'))).sort()
const outputPath = path.join(SCREENSHOT_DIRECTORY, 'index.html')

await writeFile(outputPath, String(html`<!doctype html>
<meta charset="utf-8">
<title>Clinch screens</title>
<style>
  body { display: grid; grid-template-columns: repeat(auto-fill, minmax(560px, 1fr)); gap: 24px; margin: 24px; }
  figure { margin: 0; font: 14px/28px monospace; }
  img { width: 100%; }
</style>
${fileNames.map((fileName) => html`<figure>
  <figcaption>${path.parse(fileName).name}</figcaption>
  <a href="sheets/${fileName}"><img src="sheets/${fileName}" loading="lazy" alt=""></a>
</figure>`)}`))
console.log(`Contact sheet of ${fileNames.length} screens: ${outputPath}`)
