import { useNavigation } from "@react-navigation/native";

/** Returns `openTab(name, params?)`, which closes any pushed screens and shows that tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return function openTab(name, params) {
    navigation.navigate("Home", { screen: name, params }, { pop: true });
  };
}
