import type { ReactElement, ReactNode } from "react"
import { create } from "zustand"

import { newId } from "@/lib/ids"

const MOST_SHOWN = 4

interface SystemCard {
  id: string
  title: string
  content: ReactNode
  dismiss(): void
}

const useCards = create<SystemCard[]>(() => [])

/** Shows what the phone itself would draw, such as a share sheet. Returns what dismisses it. */
export function showSystemCard(
  title: string,
  content: ReactNode,
  onDismiss?: () => void
): () => void {
  const id = newId()
  function dismiss(): void {
    useCards.setState(cards => cards.filter(card => card.id !== id), true)
    onDismiss?.()
  }
  useCards.setState(cards => [...cards, { id, title, content, dismiss }], true)
  return dismiss
}

/** A card with buttons. Resolves to the pressed one's action, or undefined if it is dismissed. */
export function askOnSystemCard<Action extends string>(
  title: string,
  message: string,
  buttons: readonly { action: Action; label: string }[]
): Promise<Action | undefined> {
  return new Promise(resolve => {
    let answer: Action | undefined
    const dismiss = showSystemCard(
      title,
      <>
        <p>{message}</p>
        {buttons.map(({ action, label }) => (
          <button
            key={action}
            onClick={() => {
              answer = action
              dismiss()
            }}
          >
            {label}
          </button>
        ))}
      </>,
      () => resolve(answer)
    )
  })
}

export function SystemCards(): ReactElement {
  const cards = useCards()
  return (
    <div className="system-cards">
      {cards.slice(-MOST_SHOWN).map(({ id, title, content, dismiss }) => (
        <section key={id} aria-label={title} className="system-card">
          <h2>{title}</h2>
          {content}
          <button onClick={dismiss}>Dismiss</button>
        </section>
      ))}
      {cards.length > MOST_SHOWN && (
        <div className="system-card">
          <button onClick={() => cards.forEach(card => card.dismiss())}>
            Dismiss all {cards.length}
          </button>
        </div>
      )}
    </div>
  )
}
