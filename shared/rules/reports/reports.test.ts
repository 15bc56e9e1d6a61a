import type { Catalog } from "../catalog";
import { inertHtml, reportDocument } from "./html";
import { fillPlaceholders } from "./placeholders";

const catalog = {
  dataElements: new Map([["Consultings", {}]]),
} as unknown as Catalog;

test("fills ids, escapes what it inserts, and leaves other brackets alone", () => {
  expect(
    fillPlaceholders(
      catalog,
      "[Consultings] [fbfJHSPpUQD.pq2XI5kz2BY] [Information] [1] [see note]",
      ({ combo }) => (combo ? "<b>" : "4"),
    ),
  ).toBe("4 &#60;b&#62; [Information] [1] [see note]");
});

test("a template keeps nothing that runs, navigates or connects", () => {
  const html = inertHtml(
    '<SCRIPT>go()</script><meta http-equiv="refresh"><a href="/x">x</a><link/><scr<script></script>ipt><abbr>y</abbr>',
  );
  expect(html).not.toMatch(/<(script|meta|link|a)\b|go\(\)/i);
  expect(html).toContain("<abbr>y</abbr>");
});

test("the page forbids loading, and shows names as text", () => {
  const page = reportDocument({
    title: "<i>",
    place: "<i>",
    caveats: ["<i>"],
    body: "",
  });
  expect(page).toContain("default-src 'none'");
  expect(page).not.toContain("<i>");
});
