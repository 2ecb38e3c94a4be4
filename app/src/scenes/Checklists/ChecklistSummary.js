export default function ChecklistSummary() {
  return null;
}
