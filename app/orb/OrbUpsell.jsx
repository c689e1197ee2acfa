import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";
import { OPERATIONS } from "@/src/orb/operations";

import OrbPurchase from "../plans/OrbPurchase";
import EntryTable from "./EntryTable";
import LockedEntriesNotice from "./LockedEntriesNotice";

const EXAMPLE_BLOCKS = OPERATIONS.sludgeIncineration
  .buildBlocks({
    quantityM3: 0.36,
    source: { name: "Waste Oil Tank", afterM3: 1.04 },
    durationMinutes: 480,
  })
  .map((block) => ({ ...block, day: "2027-03-03" }));

/** What the locked module does, with an example entry and the purchase. */
export default function OrbUpsell({ hasEntries }) {
  return (
    <ScrollBody>
      {hasEntries ? <LockedEntriesNotice /> : null}
      <Stack gap="xs">
        <AppText variant="heading" role="heading">
          Get the entry right before it is in ink
        </AppText>
        <AppText color="secondaryText">
          Draft Oil Record Book Part I entries from your own tanks, then copy them into the book.
        </AppText>
      </Stack>
      <GroupCaption title="Example entry" />
      <EntryTable blocks={EXAMPLE_BLOCKS} />
      <OrbPurchase />
      <RowGroup>
        <ListRow
          icon="book-outline"
          title="Codes A to I"
          subtitle="Choose the operation. The code, items and wording follow."
        />
        <ListRow
          icon="water-outline"
          title="Retained quantities worked out"
          subtitle="From your soundings and earlier entries."
        />
        <ListRow
          icon="warning-outline"
          title="Checks that inspectors make"
          subtitle="Separator and incinerator rates, missing oil and late inventories."
        />
      </RowGroup>
      <Banner
        tone="neutral"
        message="Bedplate drafts entries. It does not replace the ship's Oil Record Book."
      />
    </ScrollBody>
  );
}
