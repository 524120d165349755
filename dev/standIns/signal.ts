import type { Unsubscribe } from "@/lib/services/system"

export interface Signal<Value> {
  listen(listener: (value: Value) => void): Unsubscribe
  emit(value: Value): void
}

export function createSignal<Value>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    listen(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  }
}
