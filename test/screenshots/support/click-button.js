// Of several matches it takes the last, which is the one in an open sheet.
export function clickButton (page, name) {
  return page.getByRole('button', { name }).last().click()
}
