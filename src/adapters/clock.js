import { getCalendars } from "expo-localization";

export const clock = {
  getNow: () => new Date(),
  /** Asks the operating system, because Hermes caches the launch time zone. */
  getTimeZone: () => getCalendars()[0].timeZone,
};
