// The pages that hold no record. None names the horse, the farrier or the team.

import { html } from '../../shared/html.js'
import { renderLabel } from '../../shared/report/report-html.js'

function buildNoticePage ({ status, title, message, form }) {
  return { status, title, body: html`<div class="notice"><h1>${title}</h1><p>${message}</p>${form}</div>` }
}

export const UNAVAILABLE_PAGE = buildNoticePage({
  status: 404,
  title: 'This link is no longer available',
  message: 'Links work for a limited time, and can be withdrawn. Ask the farrier to send you a new one.'
})

export const ERROR_PAGE = buildNoticePage({
  status: 500,
  title: 'This page didn’t load',
  message: 'Something went wrong on our side. The records are safe. Reload the page in a minute.'
})

function renderForm ({ action, label, inputAttributes, hiddenInput, errorMessage, submitLabel }) {
  const errorAttributes = errorMessage && html` aria-invalid="true" aria-describedby="error"`
  return html`<form method="post" action="${action}">${hiddenInput}<label for="field">${renderLabel(label)}</label>
<input id="field" required autofocus ${inputAttributes}${errorAttributes}>
${errorMessage && html`<p id="error" class="error" role="alert">${errorMessage}</p>`}
<button class="button primary">${submitLabel}</button></form>`
}

export function buildEmailPage ({ sharePath, email, errorMessage }) {
  return buildNoticePage({
    status: errorMessage ? 400 : 200,
    title: 'This link is for the team',
    message: 'Enter the email address that you use for Clinch, and we’ll send you a code.',
    form: renderForm({
      action: `${sharePath}/code`,
      label: 'Email',
      inputAttributes: html`name="email" type="email" autocomplete="email" value="${email}"`,
      errorMessage,
      submitLabel: 'Send code'
    })
  })
}

export function buildCodePage ({ sharePath, email, errorMessage }) {
  const form = renderForm({
    action: `${sharePath}/session`,
    label: 'Code',
    inputAttributes: html`name="code" inputmode="numeric" autocomplete="one-time-code"`,
    hiddenInput: html`<input type="hidden" name="email" value="${email}">`,
    errorMessage,
    submitLabel: 'Open records'
  })
  return buildNoticePage({
    status: errorMessage ? 400 : 200,
    title: 'Check your email',
    message: html`If <b>${email}</b> is in the team, we have sent it a 6-digit code. It works for 10 minutes.`,
    form: html`${form}<p><a class="link" href="${sharePath}">Change email or send again</a></p>`
  })
}
