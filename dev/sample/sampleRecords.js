import { suggestTitle } from "@/src/lib/certificateCategories";
import { addCalendarDays } from "@/src/lib/dates";
import { getToday } from "@/src/lib/timeZones";

import { buildGaugeImage, buildSamplePdf } from "./sampleFiles";

// Each date is a number of days from today.
// prettier-ignore
const VESSEL_CERTIFICATES = [
  { category: "bilgeAlarmCalibration", number: "CAL-22-0417", issued: -1805, expires: 20, renewalStatus: "booked", hasScan: true },
  { category: "iopp", number: "IOPP-24-11832", issued: -999, expires: 826, nextSurveyDue: 187, reminderDaysBefore: 90, hasScan: true },
  { category: "ballastWaterManagement", number: "BWM-25-00761", issued: -461, expires: 1364, nextSurveyDue: -4, reminderDaysBefore: 90 },
  { category: "eiapp", title: "EIAPP, main engine", number: "EIAPP-19-5520", issued: -2959 },
];

// prettier-ignore
const PERSONAL_CERTIFICATES = [
  { category: "medicalFitness", number: "MED-558204", issued: -732, expires: -3, renewalStatus: "submitted" },
  { category: "advancedFireFighting", number: "AFF-22-3391", issued: -1797, expires: 28 },
  { category: "seniorEngineerUnlimited", title: "Certificate of competency", number: "COC-0048817", issued: -610, expires: 1215, reminderDaysBefore: 180, hasScan: true },
  { category: "highVoltage", number: "HV-M-7714", issued: -526, expires: 1299 },
  { category: "securityFamiliarisation", issued: -74 },
];

// prettier-ignore
const DOCUMENTS = [
  { category: "manual", title: "Main engine operation manual", hoursAgo: 1700 },
  { category: "manual", title: "Fuel oil purifier service manual", hoursAgo: 1300 },
  { category: "personnel", title: "Engine department watch schedule", hoursAgo: 410 },
  { category: "other", title: "Bunker delivery note, Singapore", hoursAgo: 260 },
  { category: "photo", title: "No.1 ballast pump discharge gauge", hoursAgo: 26, gaugeFraction: 0.3 },
];

export async function seedRecords(context) {
  const { clock, services, vessel } = context;
  const today = getToday(clock);
  await services.profile.updateProfile({
    rank: "Second Engineer",
    cocGrade: "Class 2, STCW III/2",
  });

  for (const { category, title, hoursAgo, gaugeFraction } of DOCUMENTS) {
    clock.setHoursAgo(hoursAgo);
    const pickedFile = await writeSampleFile(context, { title, gaugeFraction });
    await services.documents.createDocument(vessel.id, { category, title, pickedFile });
  }

  clock.setHoursAgo(0);
  for (const sample of VESSEL_CERTIFICATES) {
    await seedCertificate(context, { vesselId: vessel.id, today, sample });
  }
  for (const sample of PERSONAL_CERTIFICATES) {
    await seedCertificate(context, { vesselId: null, today, sample });
  }
}

async function seedCertificate(context, { vesselId, today, sample }) {
  const title = sample.title ?? suggestTitle(sample.category);

  function resolveDay(dayCount) {
    return dayCount === undefined ? null : addCalendarDays(today, dayCount);
  }

  await context.services.certificates.createCertificate(vesselId, {
    ...sample,
    title,
    issued: resolveDay(sample.issued),
    expires: resolveDay(sample.expires),
    nextSurveyDue: resolveDay(sample.nextSurveyDue),
    reminderOn: true,
    scanFile: sample.hasScan ? await writeSampleFile(context, { title }) : null,
  });
}

/** Writes a gauge photo when `gaugeFraction` is set, otherwise a PDF, as a picker would. */
async function writeSampleFile({ adapters: { files } }, { title, gaugeFraction }) {
  const name = gaugeFraction ? "sample.bmp" : "sample.pdf";
  const uri = files.getCacheUri(name);
  await files.writeBytes(
    uri,
    gaugeFraction ? buildGaugeImage(gaugeFraction) : await buildSamplePdf(title),
  );
  return { uri, name };
}
