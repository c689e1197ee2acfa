import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { useBackupFileCleanup } from "@/src/hooks/useBackup";

import { useReminderSync } from "../certificates/useReminderSync";
import { useOrphanFileCleanup } from "../documents/useOrphanFileCleanup";
import { useEntitlementSync } from "../plans/useEntitlementSync";
import WelcomeScreen from "../startup/WelcomeScreen";
import MainTabs from "./MainTabs";
import { STACK_ROUTES } from "./routes";

const { Navigator, Screen } = createNativeStackNavigator();

/** One native stack above the tabs, so any tab can open any screen and Back returns to that tab. */
export default function RootStack() {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="Home" component={Home} />
      {Object.entries(STACK_ROUTES).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}

function Home({ navigation }) {
  const isFirstLaunch = useAppStore((state) => !state.hasSeenWelcome && !state.activeVessel);
  useEntitlementSync();
  useReminderSync();
  useOrphanFileCleanup();
  useBackupFileCleanup();
  return isFirstLaunch ? <WelcomeScreen navigation={navigation} /> : <MainTabs />;
}
