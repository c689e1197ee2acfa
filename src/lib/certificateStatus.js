import { countDaysBetween, formatDay } from "./dates";
import { formatCount } from "./text";

export const CERTIFICATE_STATUSES = {
  expired: { label: "Expired", tone: "danger" },
  due: { label: "Due", tone: "warning" },
  valid: { label: "Valid", tone: "success" },
  noExpiry: { label: "No expiry", tone: "neutral" },
};

export const RENEWAL_STATUS_LABELS = {
  notStarted: "Not started",
  booked: "Booked",
  submitted: "Submitted",
};

export const RENEWAL_STATUS_OPTIONS = Object.entries(RENEWAL_STATUS_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const URGENCY_ORDER = ["expired", "surveyOverdue", "due", "valid", "noExpiry"];
/** Within this many days of expiry, a count of days is more useful than the date. */
const COUNTDOWN_DAYS = 90;

/** Returns a key of CERTIFICATE_STATUSES. A certificate that expires today is due. */
export function getCertificateStatus({ expires, reminderDaysBefore }, today) {
  if (!expires) return "noExpiry";
  if (expires < today) return "expired";
  return countDaysBetween(today, expires) <= reminderDaysBefore ? "due" : "valid";
}

export function isSurveyOverdue({ nextSurveyDue }, today) {
  return Boolean(nextSurveyDue) && nextSurveyDue < today;
}

/** Returns `{ label, tone, count }` for the expired and then the due certificates, where any exist. */
export function countUrgentCertificates(certificates, today) {
  const statuses = certificates.map((certificate) => getCertificateStatus(certificate, today));
  return ["expired", "due"]
    .map((urgentStatus) => ({
      ...CERTIFICATE_STATUSES[urgentStatus],
      count: statuses.filter((status) => status === urgentStatus).length,
    }))
    .filter(({ count }) => count > 0);
}

/** Returns a copy, most urgent first; equal urgency sorts by expiry, then by title. */
export function sortByUrgency(certificates, today) {
  return certificates
    .map((certificate) => ({ certificate, sortKey: buildSortKey(certificate, today) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ certificate }) => certificate);
}

/** Returns text such as "Expires in 20 days", "Expired 3 days ago" or "Expires 14 Jun 2029". */
export function describeExpiry({ issued, expires, reminderDaysBefore }, today) {
  if (!expires) return `Issued ${formatDay(issued)}`;
  const daysLeft = countDaysBetween(today, expires);
  if (daysLeft < -COUNTDOWN_DAYS) return `Expired ${formatDay(expires)}`;
  if (daysLeft < 0) return `Expired ${formatCount(-daysLeft, "day")} ago`;
  if (daysLeft === 0) return "Expires today";
  if (daysLeft > Math.max(COUNTDOWN_DAYS, reminderDaysBefore))
    return `Expires ${formatDay(expires)}`;
  return `Expires in ${formatCount(daysLeft, "day")}`;
}

/** Returns text such as "Renewal booked", or null before the renewal has started. */
export function describeRenewal({ renewalStatus }) {
  if (renewalStatus === "notStarted") return null;
  return `Renewal ${RENEWAL_STATUS_LABELS[renewalStatus].toLowerCase()}`;
}

function buildSortKey(certificate, today) {
  const status = getCertificateStatus(certificate, today);
  const urgency =
    status !== "expired" && isSurveyOverdue(certificate, today) ? "surveyOverdue" : status;
  const { expires, title } = certificate;
  return [URGENCY_ORDER.indexOf(urgency), expires, title.toLowerCase()].join(" ");
}
