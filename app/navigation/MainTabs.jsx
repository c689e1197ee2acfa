import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/src/components/Icon";
import { useColors, useFontScale } from "@/src/contexts/ThemeContext";
import { SPACING, TEXT_STYLES } from "@/src/theme";

import DashboardScreen from "../dashboard/DashboardScreen";
import MeScreen from "../me/MeScreen";
import RecordsScreen from "../records/RecordsScreen";
import ToolsScreen from "../tools/ToolsScreen";
import WorkScreen from "../work/WorkScreen";

const { Navigator, Screen } = createBottomTabNavigator();
/** The icon and the padding. The label below them grows with the system text size. */
const ICON_AREA_HEIGHT = 42;

const TABS = [
  { name: "Vessel", icon: "boat", component: DashboardScreen },
  { name: "Work", icon: "construct", component: WorkScreen },
  { name: "Tools", icon: "calculator", component: ToolsScreen },
  { name: "Records", icon: "folder-open", component: RecordsScreen },
  { name: "Me", icon: "person", component: MeScreen },
];

export default function MainTabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const labelHeight = TEXT_STYLES.chip.lineHeight * Math.max(1, useFontScale());
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primaryText,
    tabBarInactiveTintColor: colors.captionText,
    tabBarLabelPosition: "below-icon",
    // The negative margin lets a large label use the tab's padding.
    tabBarLabelStyle: {
      ...TEXT_STYLES.chip,
      fontWeight: "normal",
      maxWidth: tabWidth,
      marginHorizontal: -SPACING.xs,
    },
    tabBarStyle: { height: ICON_AREA_HEIGHT + labelHeight + insets.bottom, elevation: 0 },
  };

  return (
    <Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, icon, component }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Navigator>
  );
}

function TabIcon({ icon, isFocused }) {
  if (isFocused) return <Icon name={icon} size={22} />;
  return <Icon name={`${icon}-outline`} size={22} color="captionText" />;
}
