import BunkerSurveyListScreen from "./bunker/BunkerSurveyListScreen";
import BunkerSurveyScreen from "./bunker/BunkerSurveyScreen";
import { ProtestLetterScreen, SurveyPdfScreen } from "./bunker/SurveyReportScreens";
import SoundingRoundScreen from "./round/SoundingRoundScreen";
import TankOrderScreen from "./round/TankOrderScreen";

export const SURVEY_ROUTES = {
  SoundingRound: SoundingRoundScreen,
  TankOrder: TankOrderScreen,
  BunkerSurveyList: BunkerSurveyListScreen,
  BunkerSurvey: BunkerSurveyScreen,
  SurveyPdf: SurveyPdfScreen,
  ProtestLetter: ProtestLetterScreen,
};
