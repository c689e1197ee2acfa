import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderAsync } from "@testing-library/react-native";

import SheetHost from "@/src/components/sheets/SheetHost";
import { AdaptersContext } from "@/src/contexts/AdaptersContext";
import { createAppStore } from "@/src/contexts/createAppStore";
import { WorkspaceContext } from "@/src/contexts/WorkspaceContext";
import { createQueryClient } from "@/src/query/createQueryClient";

const { Navigator, Screen } = createNativeStackNavigator();

/**
 * Renders the screen `component` alone, with its route `params`, on a test workspace. It is for a
 * test that repeats one screen many times; a test that navigates uses renderApp.
 */
export async function renderScreen({ adapters, services }, component, params) {
  const store = await createAppStore({ services, clock: adapters.clock });
  const queryClient = createQueryClient();
  await renderAsync(
    <AdaptersContext value={adapters}>
      <WorkspaceContext value={{ services, store, queryClient }}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <SheetHost>
              <Navigator screenOptions={{ headerShown: false }}>
                <Screen name="Test" component={component} initialParams={params} />
              </Navigator>
            </SheetHost>
          </NavigationContainer>
        </QueryClientProvider>
      </WorkspaceContext>
    </AdaptersContext>,
  );
}
