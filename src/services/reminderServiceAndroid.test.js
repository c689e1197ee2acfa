import { beforeEach, expect, it, vi } from "vitest";

import { createTestCertificate } from "@/tests/support/testRecords";
import { createTestVessel } from "@/tests/support/testWorkspace";

import { createReminderService } from "./reminderService";

let workspace;
let notifications;
let certificateId;

// Android lists a reminder until its alarm fires. This one is for 2027-05-31 09:00 UTC.
beforeEach(async () => {
  workspace = await createTestVessel();
  notifications = workspace.adapters.notifications;
  certificateId = (await createTestCertificate(workspace)).id;
  vi.spyOn(notifications, "listScheduledIds").mockResolvedValue([certificateId]);
});

function simulateForceStop() {
  return notifications.cancelNotification(certificateId);
}

function launchAppAt(instant) {
  const { adapters, database } = workspace;
  adapters.clock.setNow(instant);
  return createReminderService({ ...adapters, database }).reconcileReminders();
}

it("does not cancel a reminder while its inexact alarm is late", async () => {
  const cancelSpy = vi.spyOn(notifications, "cancelNotification");

  await launchAppAt("2027-05-31T09:10:00Z");

  expect(cancelSpy).not.toHaveBeenCalled();
});

it("sets a reminder's alarm again at the launch after a force stop", async () => {
  await simulateForceStop();

  await launchAppAt("2027-04-01T12:00:00Z");

  expect(notifications.listPending()).toMatchObject([{ deliverAt: "2027-05-31T09:00:00.000Z" }]);
});

it("moves a reminder that fell due after a force stop to the next 09:00", async () => {
  await simulateForceStop();

  await launchAppAt("2027-06-05T07:00:00Z");

  expect(notifications.listPending()).toMatchObject([{ deliverAt: "2027-06-05T09:00:00.000Z" }]);
});
