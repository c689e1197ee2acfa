import { beforeEach, describe, expect, it, vi } from "vitest";

import { addCalendarDays } from "@/src/lib/dates";
import { createTestCertificate } from "@/tests/support/testRecords";
import { createTestVessel } from "@/tests/support/testWorkspace";

let workspace;
let services;
let clock;
let notifications;

// The test clock starts at 2027-03-11 10:00 UTC.
beforeEach(async () => {
  workspace = await createTestVessel();
  services = workspace.services;
  ({ clock, notifications } = workspace.adapters);
});

function listDeliveryTimes() {
  return notifications
    .listPending()
    .map((notification) => notification.deliverAt)
    .sort();
}

function reconcileAt(instant, timeZone = "UTC") {
  clock.setNow(instant);
  clock.setTimeZone(timeZone);
  return services.reminders.reconcileReminders();
}

describe("a reminder", () => {
  it("is scheduled for 09:00 on the expiry day minus the lead time", async () => {
    const { id } = await createTestCertificate(workspace);

    expect(notifications.listPending()).toEqual([
      {
        id,
        title: "IOPP certificate",
        body: "Expires on 30 Jun 2027 · MV Test",
        deliverAt: "2027-05-31T09:00:00.000Z",
      },
    ]);
  });

  it.each([
    [{ reminderDaysBefore: 0 }, ["2027-06-30T09:00:00.000Z"]],
    [{ expires: "2028-03-30" }, ["2028-02-29T09:00:00.000Z"]],
    [{ expires: "2027-03-31" }, ["2027-03-12T09:00:00.000Z"]],
    [{ expires: "2027-03-10" }, []],
    [{ expires: null }, []],
    [{ reminderOn: false }, []],
  ])("follows the edit %j", async (changes, expectedTimes) => {
    const certificate = await createTestCertificate(workspace);

    await services.certificates.updateCertificate(certificate.id, { ...certificate, ...changes });

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });

  it("is cancelled with its certificate", async () => {
    const { id } = await createTestCertificate(workspace);

    await services.certificates.deleteCertificate(id);

    expect(listDeliveryTimes()).toEqual([]);
  });

  it("is cancelled with its vessel", async () => {
    await createTestCertificate(workspace);

    await services.vessels.deleteVessel(workspace.vesselId);

    expect(listDeliveryTimes()).toEqual([]);
  });

  it("stays scheduled when its certificate expires before the next 09:00", async () => {
    await createTestCertificate(workspace, { expires: "2027-03-11" });

    await reconcileAt("2027-03-12T07:00:00Z");

    expect(listDeliveryTimes()).toEqual(["2027-03-12T09:00:00.000Z"]);
  });

  it("is not repeated after delivery", async () => {
    await createTestCertificate(workspace, { expires: "2027-03-31" });

    await reconcileAt("2027-03-12T09:30:00Z");

    expect(listDeliveryTimes()).toEqual([]);
  });

  it("is scheduled again after delivery when the certificate is renewed", async () => {
    const certificate = await createTestCertificate(workspace);
    await reconcileAt("2027-06-01T12:00:00Z");

    await services.certificates.updateCertificate(certificate.id, {
      ...certificate,
      expires: "2032-06-30",
    });

    expect(listDeliveryTimes()).toEqual(["2032-05-31T09:00:00.000Z"]);
  });
});

describe("after a time zone change", () => {
  it.each([
    [
      "moves to the new 09:00",
      "2027-04-01T00:00:00Z",
      "Asia/Singapore",
      ["2027-05-31T01:00:00.000Z"],
    ],
    [
      "is not lost when 09:00 is skipped",
      "2027-05-31T08:30:00Z",
      "Africa/Lagos",
      ["2027-06-01T08:00:00.000Z"],
    ],
    ["is not repeated when 09:00 recurs", "2027-05-31T09:30:00Z", "Atlantic/Cape_Verde", []],
  ])("a reminder %s", async (_title, instant, timeZone, expectedTimes) => {
    await createTestCertificate(workspace);

    await reconcileAt(instant, timeZone);

    expect(listDeliveryTimes()).toEqual(expectedTimes);
  });
});

describe("with 100 reminders on consecutive days from 1 June", () => {
  beforeEach(async () => {
    for (let index = 99; index >= 0; index -= 1) {
      await createTestCertificate(workspace, { expires: addCalendarDays("2027-07-01", index) });
    }
  });

  it("schedules the earliest 60", () => {
    expect(listDeliveryTimes()).toHaveLength(60);
    expect(listDeliveryTimes().at(-1)).toBe("2027-07-30T09:00:00.000Z");
  });

  it("schedules ten more after ten are delivered", async () => {
    await reconcileAt("2027-06-10T12:00:00Z");

    expect(listDeliveryTimes()).toHaveLength(60);
    expect(listDeliveryTimes().at(-1)).toBe("2027-08-09T09:00:00.000Z");
  });
});

describe("without permission", () => {
  beforeEach(() => {
    notifications.permission = "denied";
  });

  it("reports no problem while no reminder is on", async () => {
    await createTestCertificate(workspace, { reminderOn: false });

    expect(await services.reminders.getReminderProblem()).toBeNull();
  });

  it("delivers a missed reminder after permission is granted", async () => {
    await createTestCertificate(workspace);
    notifications.permission = "granted";

    await reconcileAt("2027-06-05T07:00:00Z");

    expect(listDeliveryTimes()).toEqual(["2027-06-05T09:00:00.000Z"]);
  });
});

describe("when scheduling fails", () => {
  beforeEach(async () => {
    vi.spyOn(notifications, "scheduleNotification").mockRejectedValueOnce(new Error("Refused"));
    await createTestCertificate(workspace);
  });

  it("reports the saved certificate's reminder as not scheduled", async () => {
    expect(await services.reminders.getReminderProblem()).toBe("schedulingFailed");
    expect(await services.reminders.listReminders()).toMatchObject([{ isScheduled: false }]);
  });

  it("recovers at the next reconciliation", async () => {
    await services.reminders.reconcileReminders();

    expect(await services.reminders.getReminderProblem()).toBeNull();
    expect(listDeliveryTimes()).toEqual(["2027-05-31T09:00:00.000Z"]);
  });
});
