import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { useSoundingRound } from "@/src/hooks/useSurveys";
import { useActiveVessel } from "@/src/hooks/useVessels";

import NoTanksState from "../NoTanksState";
import RoundForm from "./RoundForm";

const TITLE = "Sounding round";

export default function SoundingRoundScreen() {
  const vessel = useActiveVessel();
  const roundQuery = useSoundingRound(vessel.id);
  return (
    <QueryScreen query={roundQuery} title={TITLE}>
      {({ tanks, draft }) =>
        tanks.length > 0 ? (
          <RoundForm title={TITLE} vesselId={vessel.id} tanks={tanks} initialDraft={draft} />
        ) : (
          <StackScreen title={TITLE} subtitle={vessel.name}>
            <NoTanksState
              title="No tanks to sound yet"
              message="Add your tanks first. A round then takes one number for each of them."
            />
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
