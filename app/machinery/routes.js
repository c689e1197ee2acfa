import MachineDetailScreen from "./MachineDetailScreen";
import MachineFormScreen from "./MachineFormScreen";
import MachineryListScreen from "./MachineryListScreen";

export const MACHINERY_ROUTES = {
  MachineryList: MachineryListScreen,
  MachineDetail: MachineDetailScreen,
  MachineForm: MachineFormScreen,
};
