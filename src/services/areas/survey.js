import { createBunkerSurveyService } from "../bunkerSurveyService";
import { createSoundingRoundService } from "../soundingRoundService";

export function createSurveyServices(dependencies) {
  return {
    soundingRounds: createSoundingRoundService(dependencies),
    bunkerSurveys: createBunkerSurveyService(dependencies),
  };
}
