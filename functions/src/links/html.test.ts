import { html } from "./html";

test("escapes interpolated text", () => {
  const title = `<script>"Burke" & 'Wills'`;
  expect(html`${title}`.markup).toBe("&lt;script&gt;&quot;Burke&quot; &amp; &#39;Wills&#39;");
});

test("keeps nested markup and escapes the text inside it", () => {
  const items = ["a<", "b"].map((name) => html`<b>${name}</b>`);
  expect(html`${items}${null}`.markup).toBe("<b>a&lt;</b><b>b</b>");
});
