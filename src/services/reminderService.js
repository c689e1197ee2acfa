import { buildNotification, PENDING_REMINDER_LIMIT, planReminders } from "@/src/lib/reminderPlan";
import { createTaskQueue } from "@/src/lib/taskQueue";
import { getToday } from "@/src/lib/timeZones";

/** Android's alarms are inexact, and it defers those of a rarely used app by up to a day. */
const ALARM_MAX_DELAY_MS = 24 * 60 * 60 * 1000;

/** Keeps the operating system's notifications equal to the certificates' reminders. */
export function createReminderService({ database, clock, notifications }) {
  const enqueueTask = createTaskQueue();
  let hasSchedulingFailed = false;
  let hasScheduledInProcess = false;

  /**
   * Never rejects, because it follows a committed write. getReminderProblem reports a failure, and
   * the next call repeats the work.
   */
  async function reconcileReminders() {
    try {
      await enqueueTask(applyPlan);
      hasSchedulingFailed = false;
    } catch {
      hasSchedulingFailed = true;
    }
  }

  /** Shows the system prompt, unless the user has answered it for good. Never rejects. */
  async function requestPermission() {
    await Promise.allSettled([notifications.requestPermission()]);
    await reconcileReminders();
  }

  /** Returns "permissionNeeded", "permissionDenied", "schedulingFailed", or null for no problem. */
  async function getReminderProblem() {
    const { upcoming } = await loadPlan();
    if (upcoming.length === 0) return null;
    const { isGranted, canAskAgain } = await notifications.getPermission();
    if (!isGranted) return canAskAgain ? "permissionNeeded" : "permissionDenied";
    return hasSchedulingFailed ? "schedulingFailed" : null;
  }

  /** Returns the upcoming reminders of all vessels, earliest first. Each `id` is a certificate's. */
  async function listReminders() {
    const { upcoming } = await loadPlan();
    const scheduledIds = new Set(await notifications.listScheduledIds());
    return upcoming.map((reminder) => ({
      ...reminder,
      isScheduled: scheduledIds.has(reminder.id),
    }));
  }

  async function loadPlan() {
    const now = clock.getNow().toISOString();
    const certificates = await selectRemindedCertificates(database, {
      now,
      today: getToday(clock),
    });
    const undelivered = certificates.filter((certificate) => !certificate.isDelivered);
    return {
      delivered: certificates.filter((certificate) => certificate.isDelivered),
      upcoming: planReminders(undelivered, { now, timeZone: clock.getTimeZone() }),
    };
  }

  async function applyPlan() {
    await cancelMissedReminders();
    const { isGranted } = await notifications.getPermission();
    // Without permission nothing reached the user, so no reminder counts as delivered.
    const { delivered, upcoming } = isGranted ? await loadPlan() : { delivered: [], upcoming: [] };
    const pending = upcoming.slice(0, PENDING_REMINDER_LIMIT);
    const scheduledIds = await notifications.listScheduledIds();
    const storedRows = await database.selectRows("SELECT * FROM deviceReminders");

    // A reminder whose time has passed can still be scheduled (see ALARM_MAX_DELAY_MS).
    const retainedIds = new Set([...delivered, ...pending].map((reminder) => reminder.id));
    const knownIds = new Set([...scheduledIds, ...storedRows.map((row) => row.certificateId)]);
    for (const certificateId of knownIds) {
      if (!retainedIds.has(certificateId)) await cancelReminder(certificateId);
    }

    // A force stop on Android cancels the alarms but leaves them listed, so each process sets them.
    const activeIds = hasScheduledInProcess ? scheduledIds : [];
    const timeZone = clock.getTimeZone();
    for (const reminder of pending) {
      const notification = buildNotification(reminder, timeZone);
      const storedRow = storedRows.find((row) => row.certificateId === reminder.id);
      const row = buildReminderRow(notification, reminder.dueDay);
      const isStored = areRowsEqual(row, storedRow);
      if (isStored && activeIds.includes(reminder.id)) continue;
      await notifications.scheduleNotification(notification);
      if (isStored) continue;
      await database.runTransaction((transaction) => replaceReminderRow(transaction, row));
    }
    hasScheduledInProcess = true;
  }

  /** A reminder that is still listed long after its time was never shown. This plans it again. */
  async function cancelMissedReminders() {
    const scheduledIds = await notifications.listScheduledIds();
    const overdueRows = await database.selectRows(
      "SELECT certificateId FROM deviceReminders WHERE deliverAt < ?",
      [new Date(clock.getNow().getTime() - ALARM_MAX_DELAY_MS).toISOString()],
    );
    for (const { certificateId } of overdueRows) {
      if (scheduledIds.includes(certificateId)) await cancelReminder(certificateId);
    }
  }

  /** The row goes first: a row without its notification would later count as delivered. */
  async function cancelReminder(certificateId) {
    await database.runTransaction((transaction) => deleteReminderRow(transaction, certificateId));
    await notifications.cancelNotification(certificateId);
  }

  return { reconcileReminders, requestPermission, getReminderProblem, listReminders };
}

/**
 * A reminder is delivered once per dueDay, so changing the expiry or the lead time repeats it. An
 * expired certificate gets no new reminder, but keeps the one that was scheduled on its last day.
 */
function selectRemindedCertificates(reader, { now, today }) {
  return reader.selectRows(
    `WITH reminded AS (
       SELECT id, title, expires, date(expires, -reminderDaysBefore || ' days') AS dueDay,
         (SELECT name FROM vessels WHERE vessels.id = vesselId) AS vesselName
       FROM certificates WHERE reminderOn
     )
     SELECT reminded.*, deliverAt <= ? AS isDelivered
     FROM reminded
       LEFT JOIN deviceReminders ON certificateId = id AND deviceReminders.dueDay = reminded.dueDay
     WHERE expires >= ? OR deliverAt IS NOT NULL
     ORDER BY expires, id`,
    [now, today],
  );
}

function buildReminderRow({ id, deliverAt, title, body }, dueDay) {
  return { certificateId: id, dueDay, deliverAt, title, body };
}

function areRowsEqual(row, storedRow) {
  return Object.keys(row).every((columnName) => row[columnName] === storedRow?.[columnName]);
}

async function replaceReminderRow(transaction, row) {
  await deleteReminderRow(transaction, row.certificateId);
  await transaction.insertRow("deviceReminders", row);
}

function deleteReminderRow(transaction, certificateId) {
  return transaction.runStatement("DELETE FROM deviceReminders WHERE certificateId = ?", [
    certificateId,
  ]);
}
