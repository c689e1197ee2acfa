import { useNavigation } from "@react-navigation/native";

import QueryScreen from "@/src/components/QueryScreen";
import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";
import StackScreen from "@/src/components/StackScreen";
import { useTransferTanks } from "@/src/hooks/useCalculations";
import { useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";

import NoVesselState from "../vessels/NoVesselState";
import CalculationLoader from "./CalculationLoader";
import TransferCalculator, { TRANSFER_TITLE } from "./TransferCalculator";

/** The optional route param `calculationId` reopens a saved or recorded transfer. */
export default function TransferCalculatorScreen({ route }) {
  const vesselId = useActiveVessel()?.id ?? null;
  const tanksQuery = useTanks(vesselId);
  const calculationId = route.params?.calculationId;

  function renderContent(currentTanks) {
    if (currentTanks.length < 2 && !calculationId) return <MissingTanksScreen />;
    return (
      <CalculationLoader calculationId={calculationId} title={TRANSFER_TITLE}>
        {(savedProps) => (
          <BalanceLoader vesselId={vesselId} currentTanks={currentTanks} {...savedProps} />
        )}
      </CalculationLoader>
    );
  }

  return (
    <QueryScreen query={tanksQuery} title={TRANSFER_TITLE}>
      {renderContent}
    </QueryScreen>
  );
}

function BalanceLoader({ vesselId, ...calculatorProps }) {
  const tanksQuery = useTransferTanks(vesselId, calculatorProps.calculation?.id ?? null);
  return (
    <QueryScreen query={tanksQuery} title={TRANSFER_TITLE}>
      {(tanks) => (
        <TransferCalculator
          tanks={tanks}
          areTanksLoaded={!tanksQuery.isFetching}
          {...calculatorProps}
        />
      )}
    </QueryScreen>
  );
}

function MissingTanksScreen() {
  const navigation = useNavigation();
  const vessel = useActiveVessel();
  const guardWrite = useWriteGuard();
  return (
    <StackScreen title={TRANSFER_TITLE} subtitle={vessel?.name}>
      {vessel ? (
        <ScrollingEmptyState
          icon="swap-horizontal-outline"
          title="A transfer needs two tanks"
          message="Add your tanks to see both balances before and after a transfer."
          action={{
            label: "Add a tank",
            onPress: guardWrite(() => navigation.navigate("TankForm")),
          }}
        />
      ) : (
        <NoVesselState message="Add your vessel and its tanks to see both balances before and after a transfer." />
      )}
    </StackScreen>
  );
}
