import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import { useActiveVessel } from "@/src/hooks/useVessels";

/** Shows the read-only notice only for a record of the active vessel, never for a personal one. */
export default function OwnerReadOnlyBanner({ vesselId }) {
  const activeVessel = useActiveVessel();
  return vesselId === activeVessel?.id ? <ReadOnlyBanner /> : null;
}
