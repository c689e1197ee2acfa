import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** The query's data is `{ name, rank, cocGrade }`; each is null until the user enters it. */
export function useProfile() {
  return useServiceQuery("profile", "getProfile");
}

export function useUpdateProfile() {
  return useServiceMutation("profile", "updateProfile");
}
