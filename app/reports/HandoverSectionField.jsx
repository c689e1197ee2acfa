import { useController } from "react-hook-form";

import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import CheckRow from "@/src/components/CheckRow";
import FieldMessage from "@/src/components/fields/FieldMessage";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import {
  describeSizeError,
  HANDOVER_SECTION_IDS,
  HANDOVER_SECTIONS,
} from "@/src/reports/handover/handoverOptions";

/** The form field `sectionIds`: one checkbox for each section, with the records that it would list. */
export default function HandoverSectionField({ control, countsQuery }) {
  const {
    field: { value: selectedIds, onChange, onBlur },
    fieldState,
  } = useController({ control, name: "sectionIds" });
  const countsBySection = countsQuery.data ?? {};

  function selectSections(sectionIds) {
    onChange(sectionIds);
    onBlur();
  }

  function toggleSection(sectionId, isChecked) {
    selectSections(
      HANDOVER_SECTION_IDS.filter((id) =>
        id === sectionId ? isChecked : selectedIds.includes(id),
      ),
    );
  }

  return (
    <>
      <SectionHeading
        title="Sections"
        action={
          selectedIds.length === HANDOVER_SECTIONS.length
            ? { label: "Clear all", onPress: () => selectSections([]) }
            : { label: "Select all", onPress: () => selectSections(HANDOVER_SECTION_IDS) }
        }
      />
      <FieldMessage
        errorMessage={fieldState.error?.message ?? describeSizeError(countsBySection, selectedIds)}
      />
      {countsQuery.error ? (
        <Banner
          tone="danger"
          message="Could not count the records."
          action={{ label: "Try again", onPress: () => countsQuery.refetch() }}
        />
      ) : null}
      <RowGroup>
        {HANDOVER_SECTIONS.map(({ id, label }) => (
          <SectionRow
            key={id}
            title={label}
            counts={countsBySection[id]}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) => toggleSection(id, isChecked)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function SectionRow({ counts, ...rowProps }) {
  return (
    <CheckRow
      {...rowProps}
      subtitle={
        counts?.omittedCount > 0 ? `${counts.omittedCount} more outside the period` : undefined
      }
      trailing={
        counts ? (
          <AppText variant="figure" color="secondaryText">
            {counts.listedCount}
          </AppText>
        ) : null
      }
    />
  );
}
