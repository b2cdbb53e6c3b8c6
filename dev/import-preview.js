// Prints what the app's importer reads from a file: npm run --silent import:preview -- FILE

import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'

import { ImportError } from '#core/import/import-error.js'
import { checkByteSize } from '#core/import/import-limits.js'
import { parseSource } from '#core/import/parse-source.js'
import { readSource } from '#core/import/read-source.js'
import { formatCalendarDate } from '#shared/local-time.js'

function describeHorse ({ name, breed, age, colour, shoeingType }) {
  return { name, breed, age, colour, shoeingType }
}

function describeClient ({ name, phone, email, location, notes, horses }) {
  return { name, phone, email, location, notes, horses: horses.map(describeHorse) }
}

function describeDateQuestion ({ rowNumber, text, dayFirst, monthFirst }) {
  const readings = `${formatCalendarDate(dayFirst)} or ${formatCalendarDate(monthFirst)}`
  return { rowNumber, message: `The date “${text}” could be ${readings}. The app asks which before importing.` }
}

function addOwnerQuestion (error, ownerQuestion) {
  if (error.rowNumber !== ownerQuestion?.rowNumber) return error
  const question = `The app asks whether ${ownerQuestion.horseName} belongs to ${ownerQuestion.clientName}, above.`
  return { ...error, message: `${error.message} ${question}` }
}

async function printPreview (fileArgument) {
  if (!fileArgument) throw new ImportError('Usage: npm run --silent import:preview -- FILE')
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument)
  checkByteSize((await stat(filePath)).size)
  const { clients, errors: rowErrors, dateQuestion, ownerQuestion } = parseSource(readSource(await readFile(filePath)))
  const errors = rowErrors.map((error) => addOwnerQuestion(error, ownerQuestion))
  if (dateQuestion) errors.push(describeDateQuestion(dateQuestion))
  console.log(JSON.stringify({ clients: clients.map(describeClient), errors }, null, 2))
}

try {
  await printPreview(process.argv[2])
} catch (error) {
  const isExpected = error instanceof ImportError || error.syscall !== undefined
  console.error(isExpected ? error.message : error)
  process.exitCode = 1
}
