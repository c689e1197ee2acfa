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
        message="Unlock the module to work on them, or share them as a PDF with the button above."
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
