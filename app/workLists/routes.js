import JobLibraryScreen from "./JobLibraryScreen";
import WorkListDetailScreen from "./WorkListDetailScreen";

export const WORK_LIST_ROUTES = {
  WorkListDetail: WorkListDetailScreen,
  JobLibrary: JobLibraryScreen,
};
