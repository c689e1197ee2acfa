import { buildGaugeImage } from "../../../dev/sample/sampleFiles";
import {
  fillFields,
  openTab,
  pressButton,
  pressOption,
  selectDay,
  selectOption,
} from "../pageActions";

const LONG_PRESS_MS = 1500;
const LONG_TITLE = "Auxiliary boiler safety valve setting and accumulation test 2";

async function choosePhoto(page, buffer) {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a photo");
  await (await chooserPromise).setFiles({ name: "IMG_0412.bmp", mimeType: "image/bmp", buffer });
}

export const SCENARIOS = [
  {
    name: "records: documents",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Records");
      await page.getByText("Bunker delivery note").waitFor();
      await captureScreen("document-list");
      await pressButton(page, "No.1 ballast pump");
      await captureScreen("document-photo");
      await pressButton(page, "Document actions");
      await captureScreen("document-actions");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await pressButton(page, "Add document");
      await captureScreen("document-sources");
      await choosePhoto(page, Buffer.alloc(0));
      await page.getByText("is empty or could not be read").waitFor();
      await captureScreen("document-refused");
      await pressButton(page, "Add document");
      await choosePhoto(page, Buffer.from(buildGaugeImage(0.7)));
      await fillFields(page, { Title: LONG_TITLE });
      await captureScreen("document-form");
      await pressButton(page, "Save document");
      await fillFields(page, { "Search documents": "crane" });
      await page.getByText("Nothing found").waitFor();
      await captureScreen("document-no-results");
      await page.evaluate(() => caches.delete("bedplate-files"));
      await pressButton(page, "Show all documents");
      await page.getByText("File unavailable").first().waitFor();
      await captureScreen("document-list-unavailable");
      await pressButton(page, LONG_TITLE);
      await captureScreen("document-unavailable");
    },
  },
  {
    name: "records: certificates",
    query: "notifications=denied",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Records");
      await pressOption(page, "Certificates");
      await captureScreen("certificate-list");
      await pressButton(page, /Open settings/);
      await page.getByText("Notifications are off").waitFor({ state: "hidden" });
      await page.getByRole("button", { name: "IOPP certificate" }).click({ delay: LONG_PRESS_MS });
      await pressButton(page, "Delete certificate");
      await captureScreen("certificate-delete");
      await pressButton(page, "Cancel");
      await pressButton(page, "15 ppm alarm calibration");
      await page.getByText("Certificate · PDF").waitFor();
      await captureScreen("certificate-detail");
      await pressButton(page, "Edit certificate");
      await captureScreen("certificate-form");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await pressButton(page, "Ballast water management");
      await captureScreen("certificate-survey-overdue");
      await pressButton(page, "Back");
      await pressButton(page, "EIAPP");
      await captureScreen("certificate-no-expiry");
      await pressButton(page, "Back");
      await openTab(page, "Me");
      await captureScreen("me");
      await pressButton(page, "Personal documents");
      await captureScreen("me-documents");
      await pressButton(page, "Back");
      await pressButton(page, "Reminders");
      await captureScreen("me-reminders");
    },
  },
  {
    name: "records: first entries",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await fillFields(page, { "Vessel name": "MV Test" });
      await pressButton(page, "Save vessel");
      await openTab(page, "Records");
      await captureScreen("document-empty");
      await openTab(page, "Me");
      await pressButton(page, "Add your name");
      await fillFields(page, { "Full name": "Test User", Rank: "Chief Engineer" });
      await captureScreen("me-profile-form");
      await pressButton(page, "Save profile");
      await pressButton(page, "Appearance");
      await captureScreen("me-appearance");
      await pressButton(page, "Close");
      await pressButton(page, "About Bedplate");
      await captureScreen("me-about");
      await page.getByText("Privacy policy").scrollIntoViewIfNeeded();
      await captureScreen("me-about-links");
      await pressButton(page, "Back");
      await pressButton(page, "Reminders");
      await captureScreen("me-reminders-empty");
      await pressButton(page, "Back");
      await pressButton(page, "Personal certificates");
      await captureScreen("certificate-empty");
      await pressButton(page, "Add a certificate");
      await selectOption(page, "Category", "Chief or second engineer");
      await selectDay(page, "Issued", "2026-05-04");
      await captureScreen("certificate-form-suggestion");
      await selectDay(page, "Expires", "2026-05-03");
      await captureScreen("certificate-form-error");
    },
  },
];
