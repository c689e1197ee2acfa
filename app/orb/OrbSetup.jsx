import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import Stack from "@/src/components/Stack";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

/** Guides a vessel that has no tank in an IOPP section. */
export default function OrbSetup() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const addTank = guardWrite((content) => navigation.navigate("TankForm", { content }));
  return (
    <>
      <Stack gap="xs">
        <AppText variant="heading" role="heading">
          Start with your IOPP tanks
        </AppText>
        <AppText color="secondaryText">
          Enter each name and capacity exactly as the Supplement to the IOPP certificate gives them.
        </AppText>
      </Stack>
      <RowGroup>
        <ListRow
          icon="add"
          title="Add a sludge tank"
          subtitle="Supplement section 3.1"
          onPress={() => addTank("sludge")}
        />
        <ListRow
          icon="add"
          title="Add a bilge holding tank"
          subtitle="Supplement section 3.3"
          onPress={() => addTank("bilge")}
        />
        <ListRow
          icon="water-outline"
          title="Use a tank you already have"
          subtitle="Edit it and choose its IOPP section"
          onPress={() => navigation.navigate("TankList")}
        />
      </RowGroup>
    </>
  );
}
