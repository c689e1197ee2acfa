import DensitySuggestion from "@/src/components/fields/DensitySuggestion";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SelectField from "@/src/components/fields/SelectField";
import { MANUAL_VCF_METHOD, VCF_METHODS } from "@/src/lib/vcfMethods";

/** The inputs of evaluateCorrection. `form` comes from useCalculatorForm. */
export default function CorrectionFields({ form, errors }) {
  const { control, values, getFieldProps } = form;
  return (
    <>
      <FieldRow>
        {values.vcfMethod === MANUAL_VCF_METHOD ? (
          <NumberField key="manualVcf" {...getFieldProps("manualVcf", errors)} label="VCF" />
        ) : (
          <NumberField
            key="temperatureC"
            {...getFieldProps("temperatureC", errors)}
            label="Temperature"
            unit="°C"
            isSigned
          />
        )}
        <NumberField
          {...getFieldProps("density15TPerM3", errors)}
          label="Density at 15 °C"
          unit="t/m³"
          isLast
        />
      </FieldRow>
      <DensitySuggestion control={control} name="density15TPerM3" />
      <SelectField
        {...getFieldProps("vcfMethod", errors)}
        label="Volume correction"
        options={VCF_METHODS}
      />
    </>
  );
}
