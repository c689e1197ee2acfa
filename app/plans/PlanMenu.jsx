export default function PlanMenu() {
  return null;
}
