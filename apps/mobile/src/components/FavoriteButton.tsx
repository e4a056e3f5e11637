import { IconButton, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import StarIcon from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { getShortcutKey, type Shortcut, setFavorite, useShortcuts } from '../stores/shortcuts'
import { useScope } from '../stores/useScope'

export function FavoriteButton({ target }: { target: Shortcut }): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const showToast = useToast()
  const isFavorite = useShortcuts().favorites.some((favorite) => getShortcutKey(favorite) === getShortcutKey(target))

  return (
    <IconButton
      icon={StarIcon}
      label={isFavorite ? t`Remove from favourites` : t`Add to favourites`}
      color={isFavorite ? 'accent' : 'text'}
      isFilled={isFavorite}
      onPress={() =>
        setFavorite(scope, target, !isFavorite).catch(() =>
          showToast({ message: t`Couldn't save your favourites`, isError: true })
        )
      }
    />
  )
}
