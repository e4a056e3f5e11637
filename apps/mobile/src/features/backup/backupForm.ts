import type { ItemReference } from '@keystow/core'
import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from '@keystow/core/backup'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../components/forms/formHelpers'

export interface BackupValues {
  isWholeVault: boolean
  items: ItemReference[]
  isEncrypted: boolean
  passphrase: string
  repeatedPassphrase: string
}

export function validateBackup({
  isWholeVault,
  items,
  isEncrypted,
  passphrase,
  repeatedPassphrase,
}: BackupValues): FormErrors<BackupValues> {
  const isRepeated = passphrase.normalize('NFKC') === repeatedPassphrase.normalize('NFKC')
  return {
    items: !isWholeVault && items.length === 0 ? t`Choose at least one item.` : undefined,
    passphrase:
      isEncrypted && !isPassphraseLongEnough(passphrase)
        ? t`Use at least ${MIN_PASSPHRASE_LENGTH} characters.`
        : undefined,
    repeatedPassphrase: isEncrypted && !isRepeated ? t`The two passphrases differ.` : undefined,
  }
}

export function getPassphrase({ isEncrypted, passphrase }: BackupValues): string | null {
  return isEncrypted ? passphrase : null
}
