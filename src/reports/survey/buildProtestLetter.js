import { formatTonnes } from "@/src/surveys/surveyMass";

import { renderSignatures, renderText } from "../blocks";
import { buildReport } from "../buildReport";
import {
  buildTitleBlock,
  describeDifference,
  formatStageTime,
  renderComparison,
} from "./surveyBlocks";

const NOTICE =
  "This letter is a draft until it is signed. Its figures and wording must be verified by the responsible officer, and it does not replace a form that the company or the charterer requires.";

/** For a survey whose `result` is a short delivery. */
export function buildProtestLetter(result) {
  return buildReport({
    ...buildTitleBlock(result),
    title: "Letter of protest",
    notice: NOTICE,
    sections: [
      { heading: "Short delivery of bunkers", content: renderText(buildLetterText(result)) },
      {
        heading: `Ship's figures, in ${result.massBasis}`,
        content: renderComparison(result.comparison),
      },
      {
        heading: "Signatures",
        isUnbroken: true,
        content: renderSignatures([
          { role: "For the vessel", ...result.officer },
          { role: "Master" },
          { role: "Received for the supplier" },
        ]),
      },
    ],
  });
}

function buildLetterText({ supplierName, bargeName, opening, closing, comparison, massBasis }) {
  return [
    `To ${supplierName ?? "the supplier"}, and to the person in charge of ${bargeName ?? "the delivery"}:`,
    `Your bunker delivery note states ${formatTonnes(comparison.bdnMassT)} in ${massBasis}. The vessel's tanks, gauged on ${formatStageTime(opening)} and ${formatStageTime(closing)}, show that ${formatTonnes(comparison.receivedMassT)} in ${massBasis} was received. ${describeDifference(comparison)}`,
    "On behalf of the vessel's owners and charterers, we protest against this shortage and hold you responsible for it and for any resulting loss. A signature on the delivery note does not accept the quantity stated there. All rights are reserved, including the right to claim at a later date.",
    "Please sign below to confirm that you have received this letter.",
  ].join("\n\n");
}
