import { fillFields, openTab, pressButton } from "../pageActions";
import { saveVessel } from "../vesselActions";

function waitForPreview(page) {
  return page.frameLocator("iframe").getByRole("heading", { level: 1 }).waitFor();
}

async function openCertificatePdf(page) {
  await openTab(page, "Me");
  await pressButton(page, "Certificate PDF");
  await waitForPreview(page);
}

export const SCENARIOS = [
  {
    name: "handover report",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Handover");
      await fillFields(page, { "Port or position": "Rotterdam" });
      await captureScreen("handover-options");
      await captureScreen("handover-sections", page.getByText("Saved calculations"));
      await pressButton(page, "Clear all");
      await captureScreen("handover-no-section");
      await pressButton(page, "Select all");
      await pressButton(page, "Preview handover");
      await waitForPreview(page);
      await captureScreen("handover-preview");
      await pressButton(page, "Back");
      await pressButton(page, "Back");
      await openCertificatePdf(page);
      await captureScreen("certificate-pdf");
    },
  },
  {
    name: "empty certificate report",
    query: "data=empty",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Test");
      await page.getByText("Set up this vessel").waitFor();
      // Reloading removes the toast, which would cover the progress line.
      await page.reload();
      await openCertificatePdf(page);
      await captureScreen("certificate-pdf-empty");
      // The print stand-in waits for each page's image, so this holds it in the printing stage.
      await page.evaluate(() => {
        Image.prototype.decode = () => new Promise(() => {});
      });
      await pressButton(page, "Share PDF");
      await captureScreen("certificate-pdf-progress");
    },
  },
];
