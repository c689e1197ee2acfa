import VesselFormScreen from "./VesselFormScreen";
import VesselListScreen from "./VesselListScreen";

export const VESSEL_ROUTES = { VesselList: VesselListScreen, VesselForm: VesselFormScreen };
