import RecordSoundingScreen from "./RecordSoundingScreen";
import SoundingTableScreen from "./SoundingTableScreen";
import TankDetailScreen from "./TankDetailScreen";
import TankFormScreen from "./TankFormScreen";
import TankListScreen from "./TankListScreen";

export const TANK_ROUTES = {
  TankList: TankListScreen,
  TankDetail: TankDetailScreen,
  TankForm: TankFormScreen,
  SoundingTable: SoundingTableScreen,
  RecordSounding: RecordSoundingScreen,
};
