import { useNavigation } from "@react-navigation/native";

import { getTool } from "@/src/calculators/tools";
import AppText from "@/src/components/AppText";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import ListRow from "@/src/components/ListRow";
import NoSearchResults from "@/src/components/NoSearchResults";
import QueryContent from "@/src/components/QueryContent";
import { useCalculationMutations, useCalculations } from "@/src/hooks/useCalculations";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { capitalizeText, joinDetails } from "@/src/lib/text";

export default function SavedCalculationList({ query, onShowCalculators }) {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const calculationsQuery = useCalculations(vessel?.id ?? null, query);
  const { deleteCalculation } = useCalculationMutations();
  const { openActions } = useSheets();
  const buildDeleteAction = useDeleteAction();
  const formatInstant = useInstantFormatter();

  function openCalculation({ id, kind }) {
    navigation.navigate(getTool(kind).routeName, { calculatorId: kind, calculationId: id });
  }

  function openCalculationActions(calculation) {
    openActions({
      title: calculation.title,
      subtitle: calculation.resultText,
      actions: [
        { label: "Edit", icon: "create-outline", onPress: () => openCalculation(calculation) },
        buildDeleteAction({
          ...describeDeletion(calculation),
          onDelete: () => deleteCalculation(calculation.id),
        }),
      ],
    });
  }

  function renderCalculation(calculation) {
    const { title: toolTitle, icon } = getTool(calculation.kind) ?? {};
    const timeText = calculation.recordedAt
      ? `Recorded ${formatInstant(calculation.recordedAt)}`
      : capitalizeText(formatInstant(calculation.updatedAt));
    return (
      <ListRow
        icon={icon}
        title={calculation.title}
        subtitle={
          <>
            <AppText variant="figureBold" color="accent">
              {calculation.resultText}
            </AppText>
            {`\n${joinDetails([timeText, toolTitle !== calculation.title && toolTitle])}`}
          </>
        }
        onPress={() => openCalculation(calculation)}
        onOpenActions={() => openCalculationActions(calculation)}
      />
    );
  }

  const emptyState = query.trim() ? (
    <NoSearchResults query={query} />
  ) : (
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

function describeDeletion({ title, resultText, recordedAt }) {
  if (!recordedAt)
    return { noun: "calculation", message: `"${title}" and its figures will be deleted.` };
  return {
    noun: "transfer",
    message: `The transfer of ${resultText} will be undone. Both tanks' balances change, unless a tank has been sounded since.`,
  };
}
