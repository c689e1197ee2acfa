/** Opens the dev entry point. `query` holds dev options, such as "data=empty&plan=free". */
export async function openApp(page, query = "") {
  await page.goto(`/?${query}`);
  await page.getByRole("button").first().waitFor();
}

/** A string `name` matches the start of the control's accessible name. */
function getControl(page, role, name) {
  const pattern = typeof name === "string" ? new RegExp(`^${escapeRegExp(name)}`) : name;
  return page.getByRole(role, { name: pattern }).first();
}

export function getButton(page, name) {
  return getControl(page, "button", name);
}

export function pressControl(page, role, name) {
  return getControl(page, role, name).click();
}

export function pressButton(page, name) {
  return pressControl(page, "button", name);
}

export function pressOption(page, name) {
  return pressControl(page, "radio", name);
}

export function openTab(page, name) {
  return page.getByLabel(`${name} tab`, { exact: true }).click();
}

export async function selectOption(page, fieldLabel, optionName) {
  await pressButton(page, `${fieldLabel}: `);
  await pressOption(page, optionName);
}

export async function selectDay(page, fieldLabel, day) {
  await pressButton(page, `${fieldLabel}: `);
  await page.getByLabel("Calendar").fill(day);
  await pressButton(page, /^Use \d/);
}

export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}
