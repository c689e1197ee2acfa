import { PrivacyScreen, TermsScreen } from "./LegalScreens";
import PlansScreen from "./PlansScreen";
import WritableVesselsScreen from "./WritableVesselsScreen";

export const PLAN_ROUTES = {
  Plans: PlansScreen,
  WritableVessels: WritableVesselsScreen,
  Terms: TermsScreen,
  Privacy: PrivacyScreen,
};
