import Banner from "@/src/components/Banner";
import Card from "@/src/components/Card";
import { DRAFT_NOTICE } from "@/src/orb/wording";

import EntryTable from "./EntryTable";
import TankChange from "./TankChange";

const TRANSCRIBED_NOTICE =
  "This is a working copy. The signed Oil Record Book, verified by the responsible officer, is the record.";

/** An entry's printed text, then `children`, its effect on the tanks and the verification notice. */
export default function EntryPreview({ entry, children }) {
  return (
    <>
      <EntryTable blocks={entry.items} />
      {children}
      {entry.tankChanges.map((change) => (
        <Card key={change.tankId}>
          <TankChange change={change} />
        </Card>
      ))}
      <VerificationNotice status={entry.status} />
    </>
  );
}

export function VerificationNotice({ status }) {
  return (
    <Banner
      icon="shield-checkmark-outline"
      message={status === "Draft" ? DRAFT_NOTICE : TRANSCRIBED_NOTICE}
    />
  );
}
