import jsep from "jsep"

import { UserFacingError } from "@/lib/errors"
import type { DecimalMark } from "@/lib/money/country"
import { countOf } from "@/lib/text"

import { MAX_EXPRESSION_LENGTH } from "../limits"
import { MalformedExpression, tokensOf, type Token } from "./tokens"

export type Term =
  | { kind: "number"; digits: string }
  | { kind: "constant"; name: string }
  | { kind: "unary"; name: string; operand: Term }
  | { kind: "binary"; operator: string; left: Term; right: Term }

// jsep has no postfix operators, and its prefix ones would make -2^2 equal 4. So both are given to
// it as binary operators: "-x" as "minus @ x", level with "^", and "x!" as "x # factorial".
jsep.addBinaryOp("^", 11, true)
jsep.addBinaryOp("@", 11, true)
jsep.addBinaryOp("#", 12)

const UNARY_NAMES: Record<string, string> = {
  "+": "plus",
  "-": "minus",
  "!": "factorial",
  "%": "percent",
}

export function parseExpression(text: string, mark: DecimalMark): Term {
  if (text.length > MAX_EXPRESSION_LENGTH)
    throw new UserFacingError(`Keep this to ${countOf(MAX_EXPRESSION_LENGTH, "character")}.`)
  const tokens = tokensOf(text, mark)
  if (tokens.length === 0) throw new MalformedExpression("Enter a calculation.")
  if (!endsValue(tokens.at(-1))) throw new MalformedExpression("A number is missing at the end.")
  const source = tokens.map(spell).join(" ")
  try {
    return termOf(jsep(source))
  } catch {
    throw new MalformedExpression("The brackets don’t match.")
  }
}

function endsValue(token?: Token): boolean {
  return ["number", "constant", "postfix", "close"].includes(token?.kind ?? "")
}

/** A token as jsep reads it, with any implied multiplication written out. */
function spell({ kind, text }: Token, index: number, tokens: Token[]): string {
  const before: Token | undefined = tokens[index - 1]
  const followsValue = endsValue(before)
  if (kind === "sign") return followsValue ? text : `${UNARY_NAMES[text]} @`
  if (kind === "infix" || kind === "postfix" || kind === "close") {
    if (!followsValue) {
      const place = kind === "close" ? "a closing bracket" : "an operator"
      throw new MalformedExpression(`A number is missing before ${place}.`)
    }
    return kind === "postfix" ? `# ${UNARY_NAMES[text]}` : text
  }
  if (kind === "number" && before?.kind === "number")
    throw new MalformedExpression("An operator is missing between two numbers.")

  const times = followsValue ? "* " : ""
  // Plain brackets stay in the tree, since 100+(10%) differs from 100+10%.
  if (kind === "open" && before?.kind !== "function") return `${times}brackets (`
  const [next, afterNext] = tokens.slice(index + 1, index + 3).map(token => token.kind)
  if (kind !== "function" || next === "open") return times + text
  // "sin 2pi" and "log2(8)" read two ways.
  if (text !== "sqrt" && next === "number" && (afterNext === "constant" || afterNext === "open"))
    throw new MalformedExpression(`Open a bracket straight after ${text}.`)
  return `${times}${text} @`
}

function termOf(expression: jsep.Expression): Term {
  const node = expression as jsep.CoreExpression
  switch (node.type) {
    case "Literal":
      return { kind: "number", digits: node.raw }
    case "Identifier":
      return { kind: "constant", name: node.name }
    case "CallExpression":
      return unary(node.callee, node.arguments[0])
    case "BinaryExpression": {
      const { operator, left, right } = node
      if (operator === "@") return unary(left, right)
      if (operator === "#") return unary(right, left)
      return { kind: "binary", operator, left: termOf(left), right: termOf(right) }
    }
    default:
      throw new Error(`Unexpected ${node.type}`)
  }
}

function unary({ name }: jsep.Expression, operand: jsep.Expression): Term {
  return { kind: "unary", name: String(name), operand: termOf(operand) }
}
