import { useNavigation } from "@react-navigation/native";

import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";

export default function LegalLinks() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title="Terms of use"
        onPress={() => navigation.navigate("Terms")}
      />
      <ListRow
        icon="eye-off-outline"
        title="Privacy policy"
        onPress={() => navigation.navigate("Privacy")}
      />
    </RowGroup>
  );
}
