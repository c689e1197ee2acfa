import Banner from "@/src/components/Banner";
import RowGroup from "@/src/components/RowGroup";

import StoreActionRow from "../plans/StoreActionRow";
import { StoreErrorBanner } from "../plans/StoreBanners";
import { useStoreActions } from "../plans/useStoreActions";

/** For entries from a backup or a vessel file, neither of which carries the purchase. */
export default function LockedEntriesNotice() {
  const { startRestore, error } = useStoreActions();
  return (
    <>
      <Banner
        title="This vessel's ORB entries are on this phone."
        message="Unlock the module to open them. The share button above makes a PDF of them without it."
      />
      <StoreErrorBanner error={error} />
      <RowGroup>
        <StoreActionRow
          icon="refresh-outline"
          title="Restore purchases"
          subtitle="If you bought the module before"
          onPress={startRestore}
        />
      </RowGroup>
    </>
  );
}
