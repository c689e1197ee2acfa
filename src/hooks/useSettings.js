import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** The query's data is null for a setting that was never stored. */
export function useSetting(name) {
  return useServiceQuery("settings", "getSetting", [name]);
}

/** Returns `setSetting(name, value)`. */
export function useSetSetting() {
  return useServiceMutation("settings", "setSetting");
}
