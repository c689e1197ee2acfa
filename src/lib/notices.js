export const VERIFICATION_NOTICE =
  "Results are for calculation and drafting only and must be verified by the responsible officer. Bedplate does not replace official books, approved documents or your judgement.";

export const PRIVACY_NOTICE =
  "Your data stays on this phone. There is no account, and nothing leaves it unless you share it.";
