import { VaultError } from '@keystow/core'
import { act, renderHook } from '@testing-library/react-native'
import { useAction } from './useAction'

test('a double tap runs the action once', async () => {
  const perform = jest.fn(async () => undefined)
  const { result } = await renderHook(() => useAction(perform))

  await act(() => Promise.all([result.current.run(), result.current.run()]))

  expect(perform).toHaveBeenCalledTimes(1)
})

test("an unexpected error's message is dropped, because it may quote a value", async () => {
  const { result } = await renderHook(() => useAction(() => Promise.reject(new SyntaxError('Unexpected "hunter2"'))))

  await act(() => result.current.run())

  expect(result.current.error.message).toBe('Azure request failed: unexpected, SyntaxError')
})

test('a cancellation is not an error', async () => {
  const { result } = await renderHook(() => useAction(() => Promise.reject(new VaultError('cancelled'))))

  await act(() => result.current.run())

  expect(result.current).toMatchObject({ error: null, isPending: false })
})
