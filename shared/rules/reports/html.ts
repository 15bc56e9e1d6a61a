export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

const SCRIPT = /<script\b[\s\S]*?(<\/script\s*>|$)/gi;

/** What could navigate or connect in spite of the content policy. */
const ACTIVE_TAG =
  /<(\/?)(script|meta|link|base|iframe|frame|object|embed|form|a|area)(?=[\s/>]|$)/gi;

/** A template with its scripts gone, and its links and frames turned into plain elements. */
export function inertHtml(html: string): string {
  return html.replace(SCRIPT, " ").replace(ACTIVE_TAG, "<$1inert-$2");
}

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'";

const STYLE = `
body { margin: 16px; font: 15px/1.4 system-ui, sans-serif; color: #111; background: #fff; }
h1 { margin: 0; font-size: 20px; }
h2 { margin: 20px 0 8px; font-size: 16px; }
table { width: 100%; margin-bottom: 12px; border-collapse: collapse; }
th, td { padding: 6px; border: 1px solid #999; text-align: right; }
th:first-child, td:first-child { text-align: left; font-weight: normal; }
thead th { background: #eee; }
tr { break-inside: avoid; }
.place { margin: 2px 0 12px; }
.caveat { padding: 8px; border: 2px solid #9a4a00; }`;

export interface ReportPage {
  title: string;
  place: string;
  /** What a reader of the figures has to know. It is on the page, so that it is printed too. */
  caveats: string[];
  /** HTML. */
  body: string;
}

/** A whole page that runs no script and loads nothing, wherever it is shown or printed. */
export function reportDocument({
  title,
  place,
  caveats,
  body,
}: ReportPage): string {
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(title)}</title><style>${STYLE}</style></head><body>`,
    `<h1>${escapeHtml(title)}</h1><p class="place">${escapeHtml(place)}</p>`,
    ...caveats.map((text) => `<p class="caveat">${escapeHtml(text)}</p>`),
    inertHtml(body),
    "</body></html>",
  ].join("");
}
