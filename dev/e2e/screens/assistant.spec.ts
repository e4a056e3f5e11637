import { expect, test } from '../support/test'

async function sendQuestion(app, question) {
  await app.typeText('Question', question)
  await app.press('Send')
}

async function openAssistant(app) {
  await app.signIn()
  await expect(app.getText(/Blocked by firewall/)).toBeVisible()
  await app.press('Assistant', 'tab')
}

const setModelFault = (app, fault) => app.controlFakes(({ modelServer }, name) => modelServer.setFault(name), fault)

test('assistant on the device', async ({ app }) => {
  await openAssistant(app)
  await app.capture('assistant-empty')
  await app.pressRow('What expires this week?')
  await app.capture('assistant-answer')
  await sendQuestion(app, 'Plan subnets in 10.60.0.0/22 for web 200, app 100 and data 20')
  await expect(app.getText('10.60.0.0/24')).toBeVisible()
  await app.capture('assistant-subnets')
  await sendQuestion(app, 'Suggest a vault name for billing in production in West Europe')
  await app.capture('assistant-names')
  await sendQuestion(app, 'Which vaults are open to all networks?')
  await app.capture('assistant-vaults')
  await sendQuestion(app, 'What expires in kv-billing?')
  await app.capture('assistant-not-understood')
})

test('assistant on a local server', async ({ app }) => {
  await openAssistant(app)
  await app.press('Provider: On device')
  await app.capture('assistant-providers')
  await app.press(/^Local server/, 'radio')
  await app.typeText('Address', 'models.example.com')
  await app.press('Test connection')
  await app.capture('assistant-server-invalid')
  await app.typeText('Address', '192.168.1.20:11434')
  await app.press('Choose from the server')
  await app.capture('assistant-server-models')
  await app.press('sample-small', 'radio')
  await app.press('Test connection')
  await expect(app.getText('Connected. sample-small replied.')).toBeVisible()
  await app.capture('assistant-server-connected')
  await app.press('Save')

  await sendQuestion(app, 'What expires this week?')
  await app.capture('assistant-consent')
  await app.press('Allow')
  await expect(app.getText(/^See what was sent/)).toBeVisible()
  await app.capture('assistant-model-answer')
  await app.press(/^See what was sent/)
  await app.capture('assistant-sent-request')
  await app.press('Close')
  await setModelFault(app, 'timeout')
  await sendQuestion(app, 'What is disabled?')
  await app.capture('assistant-waiting')
  await app.press('Stop')
  await setModelFault(app, 'rateLimited')
  await app.press('Ask again')
  await app.capture('assistant-error')

  await app.press('Provider: Local server')
  await app.press('Keys and budget')
  await app.capture('assistant-settings')
  await app.typeText('Monthly token budget', '1700')
  await app.press('Save budget')
  await app.press('Back')
  await sendQuestion(app, 'What has expired?')
  await app.capture('assistant-over-budget')
})
