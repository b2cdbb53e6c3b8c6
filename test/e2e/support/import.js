// Answers the Import screen's file picker. content is text or a Buffer.
export async function chooseImportFile (page, content, name = 'clients.csv') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click()
  ])
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}
