import { useNavigation } from "@react-navigation/native";

import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useTankMutations } from "@/src/hooks/useTanks";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getTankContent } from "@/src/lib/tankContents";

/** Returns `openTankActions(tank, onDeleted?)`. */
export function useTankActions() {
  const navigation = useNavigation();
  const { openActions } = useSheets();
  const { deleteTank } = useTankMutations();
  const buildDeleteAction = useDeleteAction();
  const guardWrite = useWriteGuard();

  return function openTankActions(tank, onDeleted) {
    openActions({
      title: tank.name,
      subtitle: getTankContent(tank.content).label,
      actions: [
        {
          label: "Edit tank",
          icon: "create-outline",
          onPress: guardWrite(() => navigation.navigate("TankForm", { tankId: tank.id })),
        },
        buildDeleteAction({
          noun: "tank",
          message: `${tank.name}, its sounding table and its history will be deleted. Saved calculations keep their results.`,
          onDelete: async () => {
            await deleteTank(tank.id);
            onDeleted?.();
          },
        }),
      ],
    });
  };
}
