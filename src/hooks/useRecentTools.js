import { addRecentToolId, getTool } from "@/src/calculators/tools";

import { useSetSetting, useSetting } from "./useSettings";

const SETTING_NAME = "recentToolIds";

/** Returns `recentTools`, latest first, and `recordToolUse(tool)`. */
export function useRecentTools() {
  const recentToolIds = useSetting(SETTING_NAME).data ?? [];
  const setSetting = useSetSetting();

  async function recordToolUse(tool) {
    const toolIds = addRecentToolId(recentToolIds, tool);
    if (toolIds !== recentToolIds) await setSetting(SETTING_NAME, toolIds);
  }

  return { recentTools: recentToolIds.map(getTool).filter(Boolean), recordToolUse };
}
