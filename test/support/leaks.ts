/** The words that a dump holds: plain, in hex, or in base64 at any alignment. */
export function leakedWords(dump: string, words: string[]) {
  const formsOf = (word: string) => [
    word,
    Buffer.from(word).toString("hex"),
    ...["", "x", "xx"].map(lead =>
      Buffer.from(lead + word)
        .toString("base64")
        .replace(/.=*$/, "")
        .slice(lead ? lead.length + 1 : 0)
    ),
  ]
  return words.filter(word => formsOf(word).some(form => dump.includes(form)))
}
