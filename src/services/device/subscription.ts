export type Unsubscribe = () => void

/** Registers a listener, and returns the function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>()
  const subscribe: Subscribe<Value> = (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }
  const emit = (value: Value) => listeners.forEach((notify) => notify(value))
  return { subscribe, emit }
}
