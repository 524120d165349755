/** A one-page PDF of ASCII lines without brackets; the first is its heading. */
export function simplePdf([heading, ...lines]: string[]): string {
  const text = `BT /F1 22 Tf 28 TL 60 770 Td (${heading}) Tj /F1 13 Tf ${lines.map(line => `(${line}) '`).join(" ")} ET`
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ]
  const size = objects.length + 1
  let body = "%PDF-1.4\n"
  let index = `xref\n0 ${size}\n0000000000 65535 f \n`
  objects.forEach((object, position) => {
    index += `${String(body.length).padStart(10, "0")} 00000 n \n`
    body += `${position + 1} 0 obj\n${object}\nendobj\n`
  })
  return `${body}${index}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
}
