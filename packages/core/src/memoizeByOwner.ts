/** Returns a getter that creates one value per `owner` on first use. The value lives as long as its owner. */
export function memoizeByOwner<Owner extends object, Value>(
  createValue: (owner: Owner) => Value
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>()
  return (owner) => {
    const value = values.get(owner) ?? createValue(owner)
    values.set(owner, value)
    return value
  }
}
