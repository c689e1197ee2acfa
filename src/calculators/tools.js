import { normalizeSearchText, splitSearchTerms } from "@/src/lib/text";

import { TRANSFER_KIND } from "./fuelQuantity/transfer";
import { CALCULATOR_CATEGORIES } from "./index";

// A tool is a row of the Tools index: a calculator definition, or a screen with its own `routeName`.
// A saved calculation's `kind` is its tool's id.

export const [FUEL_QUANTITY_CATEGORY, ...ENGINEERING_CATEGORIES] = CALCULATOR_CATEGORIES;

const RECENT_TOOL_COUNT = 3;

const BUNKER_TOOL = {
  id: "bunker",
  title: "Bunker calculator",
  description: "Sounding to tonnes",
  keywords: "ullage VCF ASTM table 54 54B mass volume correction ROB",
  icon: "speedometer-outline",
  routeName: "BunkerCalculator",
};
const SURVEY_TOOL = {
  id: "bunkerSurvey",
  title: "Bunker survey",
  description: "All tanks against the delivery note",
  keywords: "BDN ROB bunkering",
  icon: "clipboard-outline",
  routeName: "BunkerSurveyList",
};
const TRANSFER_TOOL = {
  id: TRANSFER_KIND,
  title: "Internal transfer",
  description: "Balances after a transfer",
  keywords: "tank settling service",
  icon: "swap-horizontal-outline",
  routeName: "TransferCalculator",
};

const TOOLS = [
  ...buildTools(FUEL_QUANTITY_CATEGORY, [
    BUNKER_TOOL,
    SURVEY_TOOL,
    ...FUEL_QUANTITY_CATEGORY.calculators,
    TRANSFER_TOOL,
  ]),
  ...ENGINEERING_CATEGORIES.flatMap((category) => buildTools(category, category.calculators)),
];

/** Returns undefined for an unknown `toolId`. */
export function getTool(toolId) {
  return TOOLS.find((tool) => tool.id === toolId);
}

export function listCategoryTools(categoryId) {
  return TOOLS.filter((tool) => tool.category.id === categoryId);
}

/** Returns the tools that match every word of `query`, with matches in the title first. */
export function searchTools(query) {
  const terms = splitSearchTerms(query);

  function containsTerms(...texts) {
    const searchText = normalizeSearchText(texts.join(" "));
    return terms.every((term) => searchText.includes(term));
  }

  const matches = TOOLS.filter((tool) =>
    containsTerms(tool.title, tool.description, tool.keywords, tool.category.title),
  );
  return [
    ...matches.filter((tool) => containsTerms(tool.title)),
    ...matches.filter((tool) => !containsTerms(tool.title)),
  ];
}

/**
 * Moves `tool` to the front of `recentToolIds`, and returns the same array when nothing changes.
 * The fuel quantity tools are left out, because the index always shows them.
 */
export function addRecentToolId(recentToolIds, tool) {
  if (tool.category === FUEL_QUANTITY_CATEGORY || recentToolIds[0] === tool.id)
    return recentToolIds;
  const otherIds = recentToolIds.filter((toolId) => toolId !== tool.id);
  return [tool.id, ...otherIds].slice(0, RECENT_TOOL_COUNT);
}

function buildTools(category, entries) {
  return entries.map(({ id, title, description, keywords, icon, routeName = "Calculator" }) => ({
    id,
    title,
    description,
    keywords,
    icon,
    routeName,
    category,
  }));
}
