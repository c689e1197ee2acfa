import fc from "fast-check";
import { expect, it } from "vitest";

import { html } from "./html";

it("escapes tags, quotes and ampersands in a value", () => {
  expect(String(html`${`<script>alert("B&W's")</script>`}`)).toBe(
    "&lt;script&gt;alert(&quot;B&amp;W&#39;s&quot;)&lt;/script&gt;",
  );
});

it("escapes the values of a nested template once", () => {
  expect(String(html`<b>${html`<i>${"P&I"}</i>`}</b>`)).toBe("<b><i>P&amp;I</i></b>");
});

it("escapes each item of an array", () => {
  expect(String(html`${["<", [">"]]}`)).toBe("&lt;&gt;");
});

it("renders nothing for null, undefined and false", () => {
  expect(String(html`${null}${undefined}${false}`)).toBe("");
});

it("renders zero", () => {
  expect(String(html`${0}`)).toBe("0");
});

it("keeps Cyrillic and Chinese text unchanged", () => {
  expect(String(html`${"Насос 主机"}`)).toBe("Насос 主机");
});

it("lets no text open a tag or close an attribute", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(String(html`${text}`)).not.toMatch(/[<>"']/);
    }),
  );
});
