import AppText from "../AppText";

export default function FieldMessage({ hint, errorMessage }) {
  if (errorMessage)
    return (
      <AppText variant="secondary" color="danger" role="alert" aria-live="polite">
        {errorMessage}
      </AppText>
    );
  return hint ? <AppText variant="secondary">{hint}</AppText> : null;
}
