import { anyOf } from "../spans"

// The verb closes the sentence, far from the "wird" that puts it in the future.
const STILL_TO_COME =
  "(?<=\\b(?:wird|werden)\\b(?:[^.]|(?<=\\d)\\.){0,100})(?:abgebucht|belastet|eingezogen|gutgeschrieben)"

const BANKING_TERMS = {
  "is due": `fällig ${STILL_TO_COME}`,
  "we received": "wir\\shaben(?=.{0,100}erhalten)",
  balance: "kontostand saldo verfügbar\\w* verfügungsrahmen",
  debited: "belastet abgebucht abgehoben bezahlt gezahlt gesendet ausgegeben",
  credited: "gutgeschrieben erhalten eingegangen",
  "credit transaction": "gutschrift (?:geld|zahlungs)eingang",
  transaction: "karten(?:zahlung|umsatz) zahlung lastschrift abbuchung überweisung",
  declined: "abgelehnt fehlgeschlagen nicht\\sausgeführt",
  otp: "(?:m|sms|push)?tan (?:sicherheits|bestätigungs|freigabe)code",
}
const SMALL_WORDS = {
  your: "(?:ihr|dein)(?:e[mnr]?)?",
  "you have": "sie\\shaben du\\shast",
  "sent you": "hat\\s(?:dir|ihnen)",
  was: "wurden?",
  account: "(?:giro)?konto",
  card: "(?:kredit)?karte",
  at: "bei",
  to: "an auf",
  from: "von",
  on: "am",
  with: "mit",
  for: "für über",
}

function glossary(words: Record<string, string>): [RegExp, string][] {
  return Object.entries(words).map(([english, german]) => [
    new RegExp(`(?<![\\wäöüß])${anyOf(german)}(?![\\wäöüß])`, "gi"),
    english,
  ])
}

const TERMS = glossary(BANKING_TERMS)
const WORDS = [...TERMS, ...glossary(SMALL_WORDS)]
// "TAN", "an" and "am" turn up in English messages too.
const PLAINLY_GERMAN = /(?:^|\s)(?:ihr|dein|(?:sie|du|dir|ihnen|bei|von|für|über|wurde|lautet)\s)/i

/** A German bank's message in the English words that the rules know. Other text is left alone. */
export function inEnglish(text: string): string {
  if (!PLAINLY_GERMAN.test(text) || TERMS.every(([term]) => text.search(term) < 0)) return text
  return WORDS.reduce((result, [german, english]) => result.replace(german, english), text)
}
