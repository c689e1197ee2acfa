export default function TodayLog() {
  return null;
}
