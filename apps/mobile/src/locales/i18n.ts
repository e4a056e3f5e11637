import { i18n } from '@lingui/core'
import { messages } from './en/messages'

i18n.loadAndActivate({ locale: 'en', messages })

export { i18n }
