import { Lexer, Tokenizer, type Token, type Tokens } from "marked"

const UNDERLINED = /^[^\n]+\n {0,3}(?:={3,}|-{3,}) *(?:\n|$)/

/** GitHub's Markdown, less the rules that would hide or restyle ordinary typing. */
class NoteTokenizer extends Tokenizer {
  html(): undefined {}
  tag(): undefined {}
  def(): undefined {}

  lheading(source: string): Tokens.Heading | undefined {
    return UNDERLINED.test(source) ? super.lheading(source) : undefined
  }

  del(source: string, masked: string, previous?: string): Tokens.Del | undefined {
    return source.startsWith("~~") ? super.del(source, masked, previous) : undefined
  }
}

const newLexer = (): Lexer => new Lexer({ gfm: true, tokenizer: new NoteTokenizer() })

/** Blocks only: their text is left for `lexInline`, so that it is read when it comes into view. */
export const lexBlocks = (source: string): Token[] => newLexer().blockTokens(source, [])

export const lexInline = (source: string): Token[] => newLexer().inlineTokens(source)
