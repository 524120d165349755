import type { ReactElement, ReactNode } from "react"
import { create } from "zustand"

import { newId } from "@/lib/ids"

interface SystemCard {
  id: string
  title: string
  content: ReactNode
}

const useCards = create<SystemCard[]>(() => [])

function dismiss(id: string): void {
  useCards.setState(cards => cards.filter(card => card.id !== id), true)
}

/** Shows what the phone itself would draw, such as a share sheet. Returns what dismisses it. */
export function showSystemCard(title: string, content: ReactNode): () => void {
  const id = newId()
  useCards.setState(cards => [...cards, { id, title, content }], true)
  return () => dismiss(id)
}

export function SystemCards(): ReactElement {
  const cards = useCards()
  return (
    <div className="system-cards">
      {cards.map(({ id, title, content }) => (
        <section key={id} aria-label={title} className="system-card">
          <h2>{title}</h2>
          {content}
          <button onClick={() => dismiss(id)}>Dismiss</button>
        </section>
      ))}
    </div>
  )
}
