import { addCalendarDays, formatDay } from "@/src/lib/dates";

const INVENTORY_INTERVAL_DAYS = 7;

/**
 * The last day for the next sludge inventory, or null without sludge tanks or entries. A tank
 * whose `inventoryDay` is null counts from the book's `firstEntryDay`.
 */
export function getInventoryDueDay({ tanks, firstEntryDay }) {
  const [oldestDay] = tanks
    .filter((tank) => tank.ioppSection === "3.1")
    .map((tank) => tank.inventoryDay ?? firstEntryDay)
    .sort();
  return oldestDay ? addCalendarDays(oldestDay, INVENTORY_INTERVAL_DAYS) : null;
}

export function checkInventory(entry, { tanks, firstEntryDay }) {
  const otherTanks = tanks.filter((tank) => !entry.inventoryTankIds.includes(tank.id));
  const dueDay = getInventoryDueDay({ tanks: otherTanks, firstEntryDay });
  if (dueDay === null || entry.date <= dueDay || entry.input.isMissed) return null;
  return {
    checkId: "weeklyInventoryOverdue",
    title: "The weekly sludge inventory is overdue.",
    message: `It was due on ${formatDay(dueDay)}, before this entry.`,
  };
}
