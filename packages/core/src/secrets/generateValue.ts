import type { WebCrypto } from '../platform'

export const MIN_GENERATED_LENGTH = 8
export const MAX_GENERATED_LENGTH = 128

export const CHARACTER_SETS = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // Without quotes, backslash, `$`, `;` and `=`, which need escaping in shells and connection strings.
  symbols: '!#%&()*+,-./:<>?@[]^_{}~',
} as const

export type CharacterSetName = keyof typeof CHARACTER_SETS

type RandomSource = Pick<WebCrypto, 'getRandomValues'>

function drawCharacters(random: RandomSource, alphabet: string, length: number): string[] {
  // Bytes at or above the largest multiple of the alphabet size would favour its first characters.
  const byteLimit = 256 - (256 % alphabet.length)
  const characters: string[] = []
  while (characters.length < length) {
    for (const byte of random.getRandomValues(new Uint8Array(length - characters.length))) {
      if (byte < byteLimit) characters.push(alphabet.charAt(byte % alphabet.length))
    }
  }
  return characters
}

/** Returns a value that is uniformly distributed over the strings of `length` that contain each of `setNames`. */
export function generateValue(random: RandomSource, length: number, setNames: readonly CharacterSetName[]): string {
  if (!Number.isInteger(length) || length < MIN_GENERATED_LENGTH || length > MAX_GENERATED_LENGTH) {
    throw new RangeError(
      `length must be an integer from ${MIN_GENERATED_LENGTH} to ${MAX_GENERATED_LENGTH}, got ${length}`
    )
  }
  if (setNames.length === 0) throw new RangeError('setNames must not be empty')

  const sets: string[] = setNames.map((name) => CHARACTER_SETS[name])
  while (true) {
    const characters = drawCharacters(random, sets.join(''), length)
    if (sets.every((set) => characters.some((character) => set.includes(character)))) return characters.join('')
  }
}
