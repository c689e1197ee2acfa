import { expect, test } from "@playwright/test";

import { fillFields, openApp, pressButton } from "./pageActions";

test.use({ viewport: { width: 320, height: 640 } });

test("an error stays under its own field when a row of fields stacks", async ({ page }) => {
  await openApp(page, "data=empty");
  await pressButton(page, "Add your vessel");

  await fillFields(page, { "IMO number": "9074728", "Gross tonnage": "45000" });

  const errorBox = await page.getByText("The check digit does not match").boundingBox();
  const nextLabelBox = await page.getByText("Gross tonnage").boundingBox();
  expect(errorBox.y).toBeLessThan(nextLabelBox.y);
});
