export default function BackupMenu() {
  return null;
}
