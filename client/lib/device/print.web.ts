const FRAME_ID = "printed-report";

/** Prints the page alone, from a frame that may run no script. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;visibility:hidden";
  frame.srcdoc = html;
  const loaded = new Promise((resolve) =>
    frame.addEventListener("load", resolve),
  );
  document.body.append(frame);
  return loaded.then(() => frame.contentWindow?.print());
}

/** A browser makes PDFs in its print dialog. */
export function sharePdf(_name: string, html: string): Promise<void> {
  return printHtml(html);
}
