import RecordSoundingScreen from "./RecordSoundingScreen";
import SoundingTableScreen from "./SoundingTableScreen";
import TankDetailScreen from "./TankDetailScreen";
import TankListScreen from "./TankListScreen";

export const TANK_ROUTES = {
  TankList: TankListScreen,
  TankDetail: TankDetailScreen,
  SoundingTable: SoundingTableScreen,
  RecordSounding: RecordSoundingScreen,
};
