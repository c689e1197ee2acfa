import { Platform } from "react-native";

import { GRACE_PERIOD_DAYS } from "@/src/lib/entitlementPolicy";
import { PRIVACY_NOTICE, VERIFICATION_NOTICE } from "@/src/lib/notices";

export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "App Store";

export const RENEWAL_TERMS = `Payment is charged to your ${STORE_NAME} account when you confirm. A subscription renews automatically at the price and period shown, unless you cancel at least 24 hours before the period ends. Cancel in your ${STORE_NAME} account; deleting the app does not cancel it.`;

export const TERMS_SECTIONS = [
  { title: "What Bedplate is for", text: VERIFICATION_NOTICE },
  {
    title: "The Oil Record Book",
    text: "The ORB module drafts entries for you to copy into the ship's official book. It is not an approved record book, and the officer who signs an entry is responsible for it.",
  },
  {
    title: "Plans and purchases",
    text: "One vessel is free. A subscription raises the limit to 3, 5, 10, 15 or unlimited vessels. The ORB module is a separate purchase, paid once. A larger plan starts at once, and a smaller one at the next renewal.",
  },
  { title: "Payment and renewal", text: RENEWAL_TERMS },
  {
    title: "When a subscription ends",
    text: `Having no signal never ends your plan. Once the store reports that it has ended, it lasts ${GRACE_PERIOD_DAYS} more days, or until you restore purchases. Vessels beyond the limit then become read-only. Nothing is deleted, and you can still view, export and back up everything.`,
  },
  {
    title: "Your records",
    text: "What you enter belongs to you and exists only on this phone. It cannot be recovered from a lost phone or a deleted app, so keep a backup file somewhere else.",
  },
  {
    title: "Licence and refunds",
    text: `The standard ${STORE_NAME} terms for apps also apply, and the store handles refunds. Nothing here limits your rights as a consumer.`,
  },
];

export const PRIVACY_SECTIONS = [
  {
    title: "Nothing is collected",
    text: `${PRIVACY_NOTICE} Bedplate has no server, analytics or advertising.`,
  },
  {
    title: "What is on this phone",
    text: "Your vessels, records, documents and profile are kept in the app's private storage. Deleting the app deletes them.",
  },
  {
    title: "What you share",
    text: "A PDF, document, vessel file or backup leaves the phone only when you share it, and goes only where you send it. Whoever has the file can read it.",
  },
  {
    title: "Purchases",
    text: `Bedplate goes online only to get prices and to make or check purchases on your ${STORE_NAME} account. The store's own privacy policy covers that. Bedplate never sees your payment details. It keeps your plan, a purchase reference and the dates of its checks on this phone.`,
  },
  {
    title: "Permissions",
    text: "Bedplate reads only the files and photos that you pick. Certificate reminders are scheduled on the phone itself, if you allow notifications.",
  },
  { title: "Questions", text: `Use the support contact on Bedplate's ${STORE_NAME} page.` },
];
