import { buildGaugeImage } from "../../../dev/sample/sampleFiles";
import {
  fillFields,
  getButton,
  openApp,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  selectDay,
  selectOption,
} from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

const LONG_PRESS_MS = 1500;
const LONG_TITLE = "Auxiliary boiler safety valve setting and accumulation test 2";
const LONG_NAME = "Test User With An Exceptionally Long Double-Barrelled Surname";

async function pickFile(page, name, buffer) {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (await chooserPromise).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Needs the lapsed store. It gives the free plan's one slot to a second vessel. */
async function makeSampleVesselReadOnly(page) {
  await pressAddVessel(page);
  await saveVessel(page, "MV Test");
  await openTab(page, "Me");
  await pressButton(page, /Change vessel/);
  await pressOption(page, "MV Northern Reach");
  await pressButton(page, "Plans");
  await pressButton(page, "Restore purchases");
  await pressButton(page, /Choose vessels/);
  await pressControl(page, "checkbox", "MV Test");
  await pressButton(page, "Save choice");
  await page.getByText("Choice saved.").waitFor();
  await openApp(page, "plan=free");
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
      await pickFile(page, "IMG_0412.bmp", Buffer.alloc(0));
      await page.getByText("is empty or could not be read").waitFor();
      await captureScreen("document-refused");
      await pressButton(page, "Add document");
      await pickFile(page, "IMG_0412.bmp", Buffer.from(buildGaugeImage(0.7)));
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
      await pressButton(page, "Scan: ");
      await captureScreen("certificate-scan-sources");
      await pressButton(page, "Close");
      await captureScreen("certificate-form-end", getButton(page, "Scan: "));
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await pressButton(page, "Ballast water management");
      await captureScreen("certificate-survey-overdue");
      await pressButton(page, "Back");
      await pressButton(page, "EIAPP");
      await captureScreen("certificate-no-expiry");
      await pressButton(page, "Back");
      await pressButton(page, "Medical certificate");
      await captureScreen("certificate-expired", getButton(page, "Attach a scan"));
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
    name: "records: read-only",
    query: "store=lapsed",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Records");
      await pressOption(page, "Certificates");
      await pressButton(page, "Ballast water management");
      await pressButton(page, "Edit certificate");
      await fillFields(page, { Title: LONG_TITLE });
      await pressButton(page, "Save certificate");
      await page.getByText("Certificate saved.").waitFor();
      await pressButton(page, "Back");
      await makeSampleVesselReadOnly(page);
      await openTab(page, "Records");
      await pressOption(page, "Certificates");
      await captureScreen("certificate-list-read-only");
      await pressButton(page, LONG_TITLE);
      await captureScreen("certificate-read-only");
      await pressButton(page, "Back");
      await pressOption(page, "Documents");
      await pressButton(page, "No.1 ballast pump");
      await captureScreen("document-read-only");
    },
  },
  {
    name: "records: first entries",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Test");
      await openTab(page, "Records");
      await captureScreen("document-empty");
      await pressButton(page, "Add a document");
      await pickFile(page, "Standing orders.txt", Buffer.from("Call the chief engineer"));
      await selectOption(page, "Category", "Other");
      await pressButton(page, "Save document");
      await pressButton(page, "Standing orders");
      await captureScreen("document-no-preview");
      await pressButton(page, "Back");
      await openTab(page, "Me");
      await pressButton(page, "Add your name");
      await fillFields(page, { "Full name": LONG_NAME, Rank: "Chief Engineer" });
      await captureScreen("me-profile-form");
      await pressButton(page, "Save profile");
      await pressButton(page, "Appearance");
      await captureScreen("me-appearance");
      await pressButton(page, "Close");
      await pressButton(page, "About Bedplate");
      await captureScreen("me-about");
      await captureScreen("me-about-links", getButton(page, "Privacy policy"));
      await pressButton(page, "Back");
      await pressButton(page, "Reminders");
      await captureScreen("me-reminders-empty");
      await pressButton(page, "Back");
      await pressButton(page, "Personal certificates");
      await captureScreen("certificate-empty");
      await pressButton(page, "Add a certificate");
      await pressButton(page, "Category: ");
      await captureScreen("certificate-categories");
      await pressOption(page, "Chief or second engineer");
      await selectDay(page, "Issued", "2026-05-04");
      await captureScreen("certificate-form-suggestion", getButton(page, /Usually valid/));
      await selectDay(page, "Expires", "2026-05-03");
      await captureScreen("certificate-form-error", getButton(page, "Expires: "));
    },
  },
];
