import { useRef, type ReactElement } from "react"

import { Cancelled } from "@/lib/progress"
import type { Printer } from "@/lib/services/sharing"

import { showSystemCard } from "../workbench/SystemCards"

function PrintPreview({ html }: { html: string }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null)
  return (
    <>
      <p>A phone makes the PDF itself. In a browser, choose “Save as PDF” in the print dialog.</p>
      <div style={{ height: 380, overflow: "auto", padding: 8, background: "white" }}>
        <iframe
          ref={frame}
          title="Statement"
          sandbox="allow-same-origin allow-modals"
          srcDoc={html}
          style={{ display: "block", width: "100%", height: "100%", zoom: 0.47 }}
        />
      </div>
      <button onClick={() => frame.current?.contentWindow?.print()}>Print or save as PDF</button>
    </>
  )
}

/** A web page can't get at the PDF that the print dialog makes, so for the app the export ends here. */
export const printer: Printer = {
  async printToPdf(html) {
    showSystemCard("Printer", <PrintPreview html={html} />)
    throw new Cancelled()
  },
}
