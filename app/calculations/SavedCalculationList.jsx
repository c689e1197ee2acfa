import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import { useCalculationMutations, useCalculations } from "@/src/hooks/useCalculations";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { capitalizeText } from "@/src/lib/text";

export default function SavedCalculationList({ onShowCalculators }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const calculationsQuery = useCalculations(vessel?.id ?? null);
  const { deleteCalculation } = useCalculationMutations();
  const { openActions } = useSheets();
  const buildDeleteAction = useDeleteAction();
  const formatInstant = useInstantFormatter();

  function openCalculation(calculation) {
    navigation.navigate("BunkerCalculator", { calculationId: calculation.id });
  }

  function openCalculationActions(calculation) {
    openActions({
      title: calculation.title,
      subtitle: calculation.resultText,
      actions: [
        { label: "Edit", icon: "create-outline", onPress: () => openCalculation(calculation) },
        buildDeleteAction({
          noun: "calculation",
          message: `"${calculation.title}" and its figures will be deleted.`,
          onDelete: () => deleteCalculation(calculation.id),
        }),
      ],
    });
  }

  function renderCalculation(calculation) {
    return (
      <ListRow
        title={calculation.title}
        subtitle={capitalizeText(formatInstant(calculation.updatedAt))}
        trailing={
          <AppText variant="figureBold" style={styles.result}>
            {calculation.resultText}
          </AppText>
        }
        onPress={() => openCalculation(calculation)}
        onOpenActions={() => openCalculationActions(calculation)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title="No saved calculations"
      message="Press Save to vessel in any calculator to keep its figures here."
      action={{ label: "Choose a calculator", onPress: onShowCalculators }}
    />
  );
  return (
    <QueryContent query={calculationsQuery}>
      {(calculations) => (
        <CardList
          sections={[{ key: "saved", data: calculations }]}
          renderRow={renderCalculation}
          emptyState={emptyState}
          onEndReached={calculationsQuery.loadNextPage}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ result: { maxWidth: "55%", textAlign: "right" } });
