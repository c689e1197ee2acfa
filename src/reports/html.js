const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** HTML that `html` produced. It is not exported, so no other text can pass as escaped. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

/**
 * The template tag of every report. It escapes each value, except the result of another `html`
 * template. An array renders its items; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return new Markup(
    strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text),
  );
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
